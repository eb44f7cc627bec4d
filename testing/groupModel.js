import { MESSAGE_LIFETIME_MS } from '@mayfly/protocol/limits';

/**
 * The rules of one group, written as plainly as they can be, to compare the real thing against.
 * A person is `{devices: []}`; a device is anything with a `person`.
 */
export const createGroupModel = (founders) => {
    const model = { members: [...founders], messages: [] };

    const waitingFor = ({ holders, sender }) =>
        new Set(holders.map(({ person }) => person).filter((person) => person !== sender));

    const takeEnvelopes = (message, isTaken) => {
        message.holders = message.holders.filter((device) => !isTaken(device));
        if (message.status === 'delivered' && waitingFor(message).size === 0) {
            message.status = message.readers.length > 0 ? 'read' : 'expired';
            message.holders = [];
        }
    };

    const end = (message, status) => Object.assign(message, { status, holders: [] });

    return Object.assign(model, {
        creator: () => model.members[0],
        recipientCount: (message) => message.readers.length + waitingFor(message).size,

        canSend: ({ person }) =>
            model.members.includes(person) &&
            model.members.some((other) => other !== person && other.devices.length > 0),

        send: (from, facts) =>
            model.messages.push({
                ...facts,
                sender: from.person,
                status: 'delivered',
                ageMs: 0,
                readers: [],
                holders: model.members
                    .flatMap(({ devices }) => devices)
                    .filter((each) => each !== from),
            }),

        /** Whether the device gets to see it. */
        read: (device, message) => {
            if (!message.holders.includes(device)) {
                return false;
            }
            if (device.person === message.sender) {
                takeEnvelopes(message, (each) => each === device);
            } else {
                message.readers.push(device.person);
                takeEnvelopes(message, ({ person }) => person === device.person);
            }
            return true;
        },

        /** Whether the retract wins. */
        retract: (message) => message.readers.length === 0 && Boolean(end(message, 'retracted')),

        join: (person) => model.members.push(person),

        leave: (person) => {
            model.members = model.members.filter((each) => each !== person);
            for (const message of model.messages) {
                takeEnvelopes(message, (device) => device.person === person);
                message.senderLeft ||= message.sender === person;
            }
        },

        signOut: (device) => {
            device.person.devices = device.person.devices.filter((each) => each !== device);
            model.messages.forEach((message) => takeEnvelopes(message, (each) => each === device));
        },

        wait: (ms) => {
            for (const message of model.messages) {
                message.ageMs += ms;
                if (message.status === 'delivered' && message.ageMs >= MESSAGE_LIFETIME_MS) {
                    end(message, 'expired');
                }
            }
        },
    });
};
