import { parse } from '@mayfly/protocol/fields';
import { MAX_GROUP_MEMBERS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import * as requests from '@mayfly/protocol/requests';
import { v4 as newId } from 'uuid';

/** Starting conversations and running groups. Each call resolves to the conversation's id. */
export const createConversations = (life, { connection: { api, inTurn }, directory, sync }) => {
    // The same group asked for again, after a lost reply, keeps its id and so is made once.
    let unconfirmedGroup = null;

    const change = (request) =>
        inTurn(async () => {
            const { conversation } = await request();
            await directory.putConversations([conversation]);
            return conversation.id;
        });

    const create = (request) =>
        change(() => api.createConversation(parse(requests.createConversation, request)));

    return {
        startDirect: (userId) => create({ kind: 'direct', memberIds: [userId] }),

        createGroup: async (name, memberIds) => {
            if (memberIds.length >= MAX_GROUP_MEMBERS) {
                throw new Refusal(
                    'group_full',
                    `A group holds at most ${MAX_GROUP_MEMBERS} people.`,
                );
            }
            const wish = JSON.stringify([name, memberIds]);
            if (unconfirmedGroup?.wish !== wish) {
                unconfirmedGroup = { wish, id: newId() };
            }
            const id = await create({ kind: 'group', id: unconfirmedGroup.id, name, memberIds });
            unconfirmedGroup = null;
            return id;
        },

        rename: (id, name) =>
            change(() => api.renameConversation(id, parse(requests.renameConversation, { name }))),

        addMember: (id, userId) => change(() => api.addMember(id, { userId })),

        removeMember: (id, userId) => change(() => api.removeMember(id, userId)),

        leave: (id) =>
            inTurn(async () => {
                await api.removeMember(id, life.get().user.id);
                directory.dropConversations([id]);
                sync.soon();
                return id;
            }),
    };
};
