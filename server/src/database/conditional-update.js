// In a pipeline, a bare string that starts with `$` would be run. Every value goes through here.
const literal = (value) => ({ $literal: value });

/** Sends only the run of items that changed, so one reader of a group's message writes one slot. */
const changedList = (path, old, list) => {
    const isChanged = (item, index) => item !== old[index];
    const start = Math.max(0, list.findIndex(isChanged));
    const end = list.findLastIndex(isChanged) + 1;
    const run = literal(list.slice(start, end));
    return end - start === list.length
        ? run
        : {
              $concatArrays: [
                  { $slice: [path, start] },
                  run,
                  { $slice: [path, end - list.length] },
              ],
          };
};

const expressionFor = (path, old, value) => {
    const isSameLength = Array.isArray(old) && Array.isArray(value) && old.length === value.length;
    return isSameLength ? changedList(path, old, value) : literal(value);
};

/**
 * The update that turns `before` into `after`, and modifies nothing if the stored `revision` is no
 * longer that of `before`. The condition is here and not in the filter, because MongoDB plans any
 * filter but a bare id, which nearly doubles the cost of the write. It is as atomic either way.
 *
 * Documents are never changed in place, so a value that is the same object is unchanged.
 */
export const conditionalUpdate = (before, after) => {
    const changes = {};
    for (const field in after) {
        if (after[field] !== undefined && after[field] !== before[field]) {
            changes[field] = expressionFor(`$${field}`, before[field], after[field]);
        }
    }
    let next = { $mergeObjects: ['$$ROOT', changes] };
    for (const field in before) {
        if (after[field] === undefined) {
            next = { $unsetField: { field, input: next } };
        }
    }
    return [{ $replaceWith: { $cond: [{ $eq: ['$revision', before.revision] }, next, '$$ROOT'] } }];
};
