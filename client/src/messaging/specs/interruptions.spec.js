import { setUpWorld } from '../../../../testing/world.js';
import { storedContent } from '../../../../testing/wire-storage.js';

const world = setUpWorld();
const CALLS = ['keys:take', 'message:send', 'message:read', 'message:destroy'];

/** Reads until the bubble has gone, as a person would, and gives each text that was shown. */
const readAll = async (recipient, chat) => {
    const shown = [];
    await recipient.settle();
    for (let tries = 0; tries < 5 && recipient.timeline(chat).length > 0; tries += 1) {
        await recipient.read(recipient.timeline(chat)[0].id).then(
            ({ text }) => shown.push(text),
            () => {},
        );
        await recipient.settle();
    }
    return shown;
};

const expectNothingLeft = async ({ sender, recipient, chat }, id) => {
    await Promise.all([sender.settle(), recipient.settle()]);
    expect(recipient.timeline(chat)).toEqual([]);
    expect(await storedContent(world.server, id)).toEqual({ body: null, envelopes: [] });
    const { records, secrets } = sender.storage();
    expect(Object.keys({ ...records, ...secrets }).filter((name) => name.includes(id))).toEqual([]);
};

describe.each(CALLS)('when the reply to %s is lost', (name) => {
    test.each([
        ['the connection drops', (client) => client.line.dropReply(name)],
        [
            'the app restarts',
            (client) =>
                client.line.once(name, async (proceed) => {
                    const reply = await proceed();
                    await client.restart();
                    return reply;
                }),
        ],
    ])('and %s, the message is shown once', async (_what, interrupt) => {
        const people = await world.pair();
        const { sender, recipient, chat } = people;
        const interrupted = interrupt(CALLS.indexOf(name) < 2 ? sender : recipient);

        const id = await sender.messenger.outbox.sendText(chat, 'Once');
        await recipient.receive(id);
        const shown = [];
        await recipient.read(id).then(
            (content) => content && shown.push(content.text),
            () => {},
        );
        await interrupted;
        shown.push(...(await readAll(recipient, chat)));

        expect(shown).toEqual(['Once']);
        await expectNothingLeft(people, id);
        expect(sender.timeline(chat)).toMatchObject([{ id, status: 'read' }]);
    });
});

/**
 * Kills the app at its `fatalStep`th step, counting before and after each write and each call about
 * a message. `steps` lists those that were reached.
 */
const killAt = (client, fatalStep) => {
    const run = { steps: [], killed: false };
    let onKilled;
    run.whenKilled = new Promise((resolve) => {
        onKilled = resolve;
    });
    const step = (label) => {
        if (!run.killed && run.steps.push(label) === fatalStep) {
            run.killed = true;
            client.stop();
            onKilled();
            return true;
        }
        return false;
    };
    const never = () => new Promise(() => {});
    const beforeWrite = (changes) => {
        const [name] = Object.keys(changes);
        if (!/^(contentKey|outbox|claim|key|receipt):/.test(name)) {
            return null;
        }
        const label = `${changes[name] === null ? 'erase' : 'save'} ${name.split(':')[0]}`;
        return step(`before ${label}`) ? never() : step(`after ${label}`);
    };
    client.ports.records.beforeWrite = beforeWrite;
    client.ports.secrets.beforeWrite = beforeWrite;
    client.line.intercept = async ({ name }, proceed) => {
        if (!CALLS.includes(name)) {
            return proceed();
        }
        const reply = step(`before ${name}`) ? await never() : await proceed();
        return step(`after ${name}`) ? never() : reply;
    };
    return run;
};

test('a sender killed at any step sends the message once, if it was ever queued', async () => {
    const people = await world.pair();
    const { sender, recipient, chat } = people;
    let run;
    let fatalStep = 0;
    do {
        run = killAt(sender, ++fatalStep);
        const sending = sender.send(chat, `Step ${fatalStep}`);
        const [{ id }] = sender.state().outbox;
        await Promise.race([sending.catch(() => {}), run.whenKilled]);
        if (run.killed) {
            await sender.restart();
            await sender.until(({ outbox }) => outbox.length === 0);
        }
        const wasQueued = run.steps.includes('after save outbox');
        expect(await readAll(recipient, chat)).toEqual(wasQueued ? [`Step ${fatalStep}`] : []);
        await expectNothingLeft(people, id);
    } while (run.killed);
    expect(run.steps).toHaveLength(12);
});

test('a reader killed at any step loses the message only between erasing its key and showing it', async () => {
    const people = await world.pair();
    const { sender, recipient, chat } = people;
    const lostAt = [];
    let run;
    let fatalStep = 0;
    do {
        const id = await sender.send(chat, 'Once');
        await recipient.receive(id);
        run = killAt(recipient, ++fatalStep);
        const content = await recipient.read(id);
        await Promise.race([run.whenKilled, run.killed || recipient.untilNothingIsOwed()]);
        const last = run.steps.at(-1);
        recipient.ports.secrets.beforeWrite = () => {};
        if (run.killed) {
            await recipient.restart();
        }
        const shown = [...(content ? [content.text] : []), ...(await readAll(recipient, chat))];
        expect(shown.length).toBeLessThanOrEqual(1);
        if (shown.length === 0) {
            lostAt.push(last);
        }
        await expectNothingLeft(people, id);
    } while (run.killed);
    expect(lostAt).toEqual([
        'after erase key',
        'before save receipt',
        'after save receipt',
        'before message:destroy',
    ]);
});

test('a killed server neither loses nor doubles what it accepted', async () => {
    const people = await world.pair();
    const { sender, recipient, chat } = people;
    const killed = sender.line.once('message:send', async (proceed) => {
        await proceed();
        await world.server.restart();
        return proceed();
    });
    const id = await sender.send(chat, 'Kept');
    await killed;
    expect(await readAll(recipient, chat)).toEqual(['Kept']);
    await expectNothingLeft(people, id);
});

test('a full disk refuses a send and a read, and loses neither', async () => {
    const { sender, recipient, chat } = await world.pair();
    const whileFull = async (client, work) => {
        client.ports.records.beforeWrite = () => Promise.reject(new Error('No space'));
        await expect(work()).rejects.toMatchObject({ code: 'storage' });
        client.ports.records.beforeWrite = () => {};
    };
    const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    await whileFull(sender, () => sender.send(chat, 'Refused'));
    expect(sender.timeline(chat)).toEqual([]);

    const id = await sender.send(chat, 'Kept');
    await recipient.receive(id);
    await whileFull(recipient, () => recipient.read(id));
    expect(await readAll(recipient, chat)).toEqual(['Kept']);
    quiet.mockRestore();
});
