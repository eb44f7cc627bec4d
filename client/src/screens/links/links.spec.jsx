import { fromBase64, toBase64 } from '@mayfly/protocol/bytes';
import { parseLink } from '@mayfly/protocol/links';
import { createReferenceCipher } from '@mayfly/protocol/sealing/cipher';
import { openLink, proofOf } from '@mayfly/protocol/sealing/link';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as newId } from 'uuid';

import { signIn, startDirect } from '../../../../testing/people.js';
import { startServer } from '../../../../testing/server.js';
import { appState } from '../../../testing/natives/appState';
import { system } from '../../../testing/natives/handoff';
import { screenCapture } from '../../../testing/natives/screenCapture';
import { launchApp, signInOnPhone, storedOnPhone } from '../../../testing/phone';
import { createNetwork } from '../../network/network.js';

const WORDS = 'the gate code is marker-4711';

let server;

beforeAll(async () => {
    server = await startServer();
});

afterAll(() => server.stop());

const press = async (name) => {
    fireEvent.press(await screen.findByRole('button', { name }));
};
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

// A failing `toBeNull` would spend seconds printing the view.
const untilGone = (query) => waitFor(() => expect(Boolean(query())).toBe(false));

const sealedFor = (person) => Object.values(person.state().messages).flatMap(Object.values);
const readNext = async (person) => {
    await person.until(() => sealedFor(person).length > 0);
    return (await person.read(sealedFor(person)[0].id)).text;
};
const sentBy = ({ id }) => server.db.collection('messages').countDocuments({ senderId: id });

/** Opens a link as its page does. */
const readLink = async (url) => {
    const api = createNetwork({ serverUrl: server.url }).createApi({
        getToken: () => null,
        onRefusal: () => {},
    });
    const { id, key } = parseLink(url);
    const reply = await api.openLink(id, { proof: toBase64(proofOf(key)), claimId: newId() });
    return openLink(createReferenceCipher(), fromBase64(reply.ciphertext), key);
};

const phoneThatKnows = async (...names) => {
    const phone = await signInOnPhone(server, { name: 'Sender' });
    const people = await Promise.all(names.map((name) => signIn(server, { name })));
    for (const { email } of people) {
        await phone.messenger.contacts.addByEmail(email);
    }
    return [phone, ...people];
};

describe('dictation', () => {
    test('is shown, goes only when confirmed, and is never stored in the clear', async () => {
        const [phone, recipient] = await phoneThatKnows('Café Owner');
        system.dictate('cafe owner', WORDS);

        await screen.findByText(/Your voice assistant heard this message/);
        expect(screen.getByDisplayValue(WORDS)).toBeOnTheScreen();
        expect(screen.getByText(recipient.email)).toBeOnTheScreen();
        await phone.messenger.refresh();
        expect(phone.state().outbox).toEqual([]);
        expect(await sentBy(phone)).toBe(0);
        expect(await storedOnPhone()).not.toContain('marker');

        await press('Send to Café Owner');
        expect(await readNext(recipient)).toBe(WORDS);
        expect(await sentBy(phone)).toBe(1);
        expect(screen.queryByDisplayValue(WORDS)).toBeNull();
    });

    test('asks who is meant when several match, and when none does', async () => {
        const [phone, , night] = await phoneThatKnows('Day Nurse', 'Night Nurse');
        system.dictate('Doctor', 'never sent');
        await screen.findByText('No contact matches “Doctor”. Who is it for?');
        await press('Choose a person');
        await press(/^Day Nurse/);
        await screen.findByRole('button', { name: 'Send to Day Nurse' });
        await press('Discard');

        system.dictate('nurse', WORDS);
        await screen.findByText(/More than one contact matches “nurse”/);
        expect(screen.queryByRole('button', { name: /^Send to/ })).toBeNull();
        await press(/Night Nurse/);
        await press('Send to Night Nurse');
        expect(await readNext(night)).toBe(WORDS);
        expect(await sentBy(phone)).toBe(1);
    });

    test('offline, waits sealed in the outbox, or on the screen for a first conversation', async () => {
        const [phone, known, fresh] = await phoneThatKnows('Known', 'Fresh');
        await startDirect(phone, known);
        phone.line.setOffline(true);

        system.dictate('Known', WORDS);
        await press('Send to Known');
        await untilGone(() => screen.queryByDisplayValue(WORDS));
        expect(phone.state().outbox).toMatchObject([{ state: 'queued' }]);
        expect(await storedOnPhone()).not.toContain('marker');

        system.dictate('Fresh', 'a first word');
        await press('Send to Fresh');
        await screen.findByText(/Can't reach the server/);
        expect(screen.getByDisplayValue('a first word')).toBeOnTheScreen();

        phone.line.setOffline(false);
        await press('Send to Fresh');
        expect(await readNext(known)).toBe(WORDS);
        expect(await readNext(fresh)).toBe('a first word');
    });

    test('that launches a signed-out app waits in memory for the sign-in', async () => {
        const [earlier, recipient] = await Promise.all(
            ['Sender', 'Recipient'].map((name) => signIn(server, { name })),
        );
        await earlier.messenger.contacts.addByEmail(recipient.email);
        await earlier.messenger.account.signOut();

        await launchApp(server);
        system.dictate('recipient', WORDS);
        await screen.findByText(/Nothing has been sent/);
        await press('Sign in');
        await type('E-mail address', earlier.email);
        await press('Continue');
        expect(await storedOnPhone()).not.toContain('marker');
        await type('6-digit code', '000000');

        await press('Send to Recipient');
        expect(await readNext(recipient)).toBe(WORDS);
    });

    test('a deep link names a person at most: it brings no text and sends nothing', async () => {
        const [phone] = await phoneThatKnows('Recipient');
        system.openUrl('mayfly://send?to=Recipient&text=marker&confirm=1');
        await press('Send to Recipient');

        await screen.findByText('A message cannot be empty.');
        expect(screen.queryByText(/voice assistant/)).toBeNull();
        expect(await sentBy(phone)).toBe(0);
    });
});

describe('sealed links', () => {
    const makeFromShare = async () => {
        await launchApp(server);
        system.share(WORDS);
        await screen.findByText(/Protection is weaker here/);
        await press('Make a sealed link');
        return (await screen.findByTestId('sealed-link')).props.children;
    };

    test('shared text becomes a link, with no account', async () => {
        const url = await makeFromShare();
        expect(await storedOnPhone()).not.toMatch(new RegExp(`marker|${url.split('#')[1]}`));
        expect(await readLink(url)).toBe(WORDS);
        expect(system.sharedServer).toBe(server.url);
    });

    test('a link loads behind the shield, alone, unclaimed, and leaves with the app', async () => {
        const url = await makeFromShare();
        let raise;
        const raising = new Promise((asked) => {
            screenCapture.whileRaising = () => new Promise((resolve) => asked((raise = resolve)));
        });
        system.openUrl(url.replace(`${server.url}/`, 'mayfly://'));
        await raising;
        screenCapture.whileRaising = async () => {};
        expect(screen.queryByTestId('link-view')).toBeNull();
        raise();

        const { props } = await screen.findByTestId('link-view');
        expect(screenCapture.isBlocked).toBe(true);
        expect(props.source.uri).toBe(url.replace('#', '?embedded#'));
        const allows = (address) => props.onShouldStartLoadWithRequest({ url: address });
        expect(allows(props.source.uri)).toBe(true);
        expect([`${server.url}/`, 'https://example.org/', 'tel:1'].filter(allows)).toEqual([]);

        appState.change('background');
        await untilGone(() => screen.queryByTestId('link-view'));
        expect(await readLink(url)).toBe(WORDS);
    });

    test('a link that is cut off, or for another server, is explained and not loaded', async () => {
        const url = await makeFromShare();
        system.share(url.slice(0, -5));
        await screen.findByText(/The end of this link is cut off/);

        await type('Sealed link', url.replace(server.url, 'https://example.org'));
        await press('Continue');
        await screen.findByText(/This link is for another server/);
        expect(screen.queryByTestId('link-view')).toBeNull();

        await type('Sealed link', ` ${url}.`);
        await press('Continue');
        await screen.findByTestId('link-view');
    });
});
