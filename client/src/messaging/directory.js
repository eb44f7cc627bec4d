import { log } from '../logger.js';
import { byId, without } from './collections.js';

/**
 * Whoever is a member gets sealed to, so the server is not simply believed: a direct conversation
 * never gains anyone, and nobody joins a group without a line that says so.
 */
const vet = (conversation, known, at) => {
    const wasMember = new Set(known?.members.map(({ userId }) => userId));
    const joiners = known
        ? conversation.members.filter(({ userId }) => !wasMember.has(userId))
        : [];
    const isDirect = conversation.kind === 'direct';
    if (
        (known && known.kind !== conversation.kind) ||
        (isDirect && (joiners.length > 0 || conversation.members.length > 2))
    ) {
        log.warn('The server changed the people in a direct conversation, and was ignored');
        return known;
    }
    const knownEvents = byId(known?.events ?? []);
    const isExplained = ({ userId }) =>
        conversation.events.some(
            (event) => event.kind === 'added' && event.userId === userId && !knownEvents[event.id],
        );
    const appearances = joiners
        .filter((member) => !isExplained(member))
        .map(({ userId }) => ({ id: `${userId}@${at}`, kind: 'appeared', userId, at }));
    return { ...conversation, appearances: [...(known?.appearances ?? []), ...appearances] };
};

/** Keeps the object that is already there if it says the same, so that screens need not redraw. */
const mergeChanged = (current, fresh) => {
    const changed = Object.entries(fresh).filter(
        ([id, value]) => JSON.stringify(value) !== JSON.stringify(current[id]),
    );
    return changed.length > 0 ? { ...current, ...Object.fromEntries(changed) } : current;
};

export const peopleIn = (conversations) =>
    Object.fromEntries([
        ...conversations
            .flatMap(({ formerMembers }) => formerMembers)
            .map(({ userId, displayName }) => [userId, { displayName }]),
        ...conversations
            .flatMap(({ members }) => members)
            .map(({ userId, displayName }) => [userId, { displayName }]),
    ]);

/**
 * This device counts with the key that it really has. Were the server believed, it could give both
 * people the same false key, and their fingerprints would still match.
 */
const ownDevices = (life, { devices }) => {
    const { deviceId: id } = life.get();
    const { publicKey } = life.secrets.get('identity');
    const { platform } = life.ports.deviceInfo;
    return [{ id, publicKey, platform }, ...devices.filter((device) => device.id !== id)];
};

export const phaseFor = (user) => (user.displayName ? 'ready' : 'needsProfile');

/** This device's copy of who is who: the user, their contacts and their conversations. */
export const createDirectory = (life, { trust }) => ({
    putUser: async (user) => {
        const seen = trust.seeDirectory([{ userId: user.id, devices: ownDevices(life, user) }]);
        life.set((state) => ({
            ...mergeChanged({ user: state.user }, { user }),
            phase: phaseFor(user),
        }));
        await seen;
    },

    putContacts: (contacts) =>
        life.set((state) => ({ contacts: mergeChanged(state.contacts, byId(contacts)) })),

    dropContacts: (ids) => life.set(({ contacts }) => ({ contacts: without(contacts, ids) })),

    putConversations: async (fresh) => {
        const { conversations: known, user } = life.get();
        const at = new Date(life.now()).toISOString();
        const conversations = fresh.map((each) => vet(each, known[each.id], at)).filter(Boolean);
        const others = conversations
            .filter((conversation) => conversation !== known[conversation.id])
            .flatMap(({ members }) => members)
            .filter(({ userId }) => userId !== user.id);
        const seen = trust.seeDirectory(others);
        life.set((state) => ({
            conversations: mergeChanged(state.conversations, byId(conversations)),
            people: mergeChanged(state.people, peopleIn(conversations)),
        }));
        await seen;
    },

    dropConversations: (ids) =>
        life.set(({ conversations, messages, activeAt }) => ({
            conversations: without(conversations, ids),
            messages: without(messages, ids),
            activeAt: without(activeAt, ids),
        })),
});
