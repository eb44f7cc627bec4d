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

const compare = (a, b) => Number(a > b) - Number(a < b);

/** Orders by an ISO time, earliest first, and the same way on every device. */
export const byTime = (field) => (a, b) => compare(a[field], b[field]) || compare(a.id, b.id);
