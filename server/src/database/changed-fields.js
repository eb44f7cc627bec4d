const isSameOrLonger = (before, after) =>
    Array.isArray(before) && Array.isArray(after) && after.length >= before.length;

/**
 * The update that turns `before` into `after`. Documents are never changed in place, so a value
 * that is the same object is unchanged, and one reader of a group's message writes one slot.
 */
export const changedFields = (before, after) => {
    const $set = {};
    const $unset = {};
    for (const field of Object.keys({ ...before, ...after })) {
        const [old, value] = [before[field], after[field]];
        if (value === old) {
            continue;
        }
        if (value === undefined) {
            $unset[field] = true;
        } else if (isSameOrLonger(old, value)) {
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
