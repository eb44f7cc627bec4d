const isSameOrLonger = (before, after) =>
    Array.isArray(before) && Array.isArray(after) && after.length >= before.length;

/**
 * The update that turns `before` into `after`. Documents are never changed in place, so a value
 * that is the same object is unchanged, and one reader of a group's message writes one slot.
 */
export const changedFields = (before, after) => {
    const $set = {};
    const $unset = {};
    for (const field in before) {
        if (before[field] !== undefined && after[field] === undefined) {
            $unset[field] = true;
        }
    }
    for (const field in after) {
        const old = before[field];
        const value = after[field];
        if (value === old || value === undefined) {
            continue;
        }
        if (isSameOrLonger(old, value)) {
            value.forEach((item, index) => {
                if (item !== old[index]) {
                    $set[`${field}.${index}`] = item;
                }
            });
        } else {
            $set[field] = value;
        }
    }
    return { $set, $unset };
};
