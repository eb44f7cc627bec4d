import { log } from '../logger.js';
import { byId, byField } from './collections.js';
import { peopleIn, phaseFor } from './directory.js';
import { deletions } from './savedValues.js';

const SAVE_DELAY_MS = 300;
// Per conversation. The rest return with the first sync; Android cannot read a record over 2 MB.
const CACHED_INCOMING = 500;
const CACHED_OUTGOING = 50;

const newest = (messages, count) => messages.sort(byField('createdAt')).slice(-count);

const conversationRecord = ({ conversations, messages, activeAt, user }, id) => {
    const all = Object.values(messages[id] ?? {});
    return {
        conversation: conversations[id],
        activeAt: activeAt[id],
        messages: [
            ...newest(
                all.filter(({ senderId }) => senderId !== user.id),
                CACHED_INCOMING,
            ),
            ...newest(
                all.filter(({ senderId }) => senderId === user.id),
                CACHED_OUTGOING,
            ),
        ],
    };
};

const changesBetween = (saved, state) => {
    const gone = Object.keys(saved.conversations).filter((id) => !state.conversations[id]);
    const changes = deletions('conversation', gone);
    for (const id of Object.keys(state.conversations)) {
        if (['conversations', 'messages'].some((part) => saved[part][id] !== state[part][id])) {
            changes[`conversation:${id}`] = conversationRecord(state, id);
        }
    }
    if (saved.contacts !== state.contacts) {
        changes.contacts = state.contacts;
    }
    if (saved.user !== state.user || saved.attachmentsLeft !== state.attachmentsLeft) {
        changes.account = { user: state.user, attachmentsLeft: state.attachmentsLeft };
    }
    return changes;
};

/** Puts what the last run knew in the store, so the app works offline, and keeps it saved. */
export const startCache = (life, { store, mailbox }) => {
    const cached = life.records.list('conversation').map(([, record]) => record);
    const conversations = cached.map(({ conversation }) => conversation);
    const { user, attachmentsLeft = null } = life.records.get('account');
    life.set({
        user,
        attachmentsLeft,
        contacts: life.records.get('contacts') ?? {},
        conversations: byId(conversations),
        people: peopleIn(conversations),
        activeAt: Object.fromEntries(cached.map((each) => [each.conversation.id, each.activeAt])),
    });
    mailbox.restore(cached.flatMap(({ messages }) => messages));
    life.set({ phase: phaseFor(user) });

    let saved = life.get();
    let timer = null;
    const save = async () => {
        timer = null;
        const [before, state] = [saved, life.get()];
        saved = state;
        await life.records.write(changesBetween(before, state)).catch((error) => {
            saved = before;
            log.debug('The cache was not saved', error);
        });
    };
    life.onEnd(
        store.subscribe(() => {
            timer ??= setTimeout(save, SAVE_DELAY_MS);
        }),
    );
    life.onEnd(() => clearTimeout(timer));
};
