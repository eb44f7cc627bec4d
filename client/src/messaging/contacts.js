import { parse } from '@mayfly/protocol/fields';
import * as requests from '@mayfly/protocol/requests';

/** Finding, naming and blocking people. Each call resolves to the contact. */
export const createContacts = ({ connection: { api, inTurn }, directory }) => {
    const change = (request) =>
        inTurn(async () => {
            const { contact } = await request();
            directory.putContacts([contact]);
            return contact;
        });

    const update = (id, changes) =>
        change(() => api.updateContact(id, parse(requests.updateContact, changes)));

    return {
        addByEmail: (email) => change(() => api.addContact(parse(requests.addContact, { email }))),
        setBlocked: (id, blocked) => update(id, { blocked }),
        /** Null removes it. */
        setNickname: (id, nickname) => update(id, { nickname }),
    };
};
