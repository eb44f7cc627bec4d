import { PAGE_TICKETS } from '@mayfly/protocol/support';

export const NEWEST_FIRST = { field: 'createdAt', direction: -1, revive: (ms) => new Date(ms) };
export const BY_RANK = { field: 'rank', direction: 1, revive: Number };

/** What lies past the cursor. The first bound lets the index seek there; the rest settles ties. */
const past = (after, { field, direction, revive }) => {
    const [position, id] = after.split('_');
    const value = revive(Number(position));
    const [from, upTo] = direction > 0 ? ['$gte', '$lte'] : ['$lte', '$gte'];
    return [{ [field]: { [from]: value } }, { $nor: [{ [field]: value, _id: { [upTo]: id } }] }];
};

/** One page of the tickets that meet all `conditions`, read in the order of the index `hint`. */
export const readPage = async (collection, { conditions, order, after, hint, projection }) => {
    const { field, direction } = order;
    const filter = { $and: after ? [...conditions, ...past(after, order)] : conditions };
    const sort = { [field]: direction, _id: direction };
    const found = await collection
        .find(filter, { sort, hint, projection, limit: PAGE_TICKETS + 1 })
        .toArray();
    const tickets = found.slice(0, PAGE_TICKETS);
    const last = tickets.at(-1);
    return {
        tickets,
        next: found.length > PAGE_TICKETS ? `${+last[field]}_${last._id}` : undefined,
    };
};
