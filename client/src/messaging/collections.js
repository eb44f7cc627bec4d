export const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

/** `object` less these keys: the same object if it has none of them. */
export const without = (object, keys) => {
    if (!keys.some((key) => key in object)) {
        return object;
    }
    const rest = { ...object };
    keys.forEach((key) => delete rest[key]);
    return rest;
};

/** Orders by a text field, such as an ISO time. Ties keep the order in which they came. */
export const byField = (field) => (a, b) =>
    Number(a[field] > b[field]) - Number(a[field] < b[field]);
