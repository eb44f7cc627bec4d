import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, request } from 'node:http';

import { FREE_ATTACHMENTS } from '@mayfly/protocol/limits';

import {
    fixture,
    hasLocation,
    opaquePdf,
    pdfOfPages,
    readFile,
    sendFile,
    storedAttachments,
} from '../testing/attachments.js';
import {
    attach,
    choose,
    coloursOf,
    file,
    leftovers,
    openBytes,
    pickFile,
    sendReviewed,
    watchBlobs,
} from './attaching.js';
import { expect, test } from './people.js';

const NOTHING = { queued: 0, blobs: 0, shown: 0 };
const MICROPHONE = { permissions: ['microphone'] };
const TOP_AND_BOTTOM = [
    [0.5, 0.3],
    [0.5, 0.7],
];

const pictureOf = async ({ page }) => {
    const picture = page
        .getByTestId('reader')
        .locator('img[src^="blob:"], img[src^="data:"]')
        .last();
    await expect(picture).toHaveJSProperty('complete', true);
    return picture.elementHandle();
};

const playToEnd = async (person) => {
    await person.button('Play').click();
    await expect(person.text(/^(0:0[1-9]) \/ \1$/)).toBeVisible();
    await expect(person.button('Play')).toBeVisible();
};

const record = async (person) => {
    await person.button('Record').click();
    await expect(person.dialog.getByRole('timer')).not.toHaveText('0:00');
    await person.button('Stop').click();
};

/** How each kind is sent, and what shows that it arrived whole. */
const KINDS = {
    photo: {
        send: (sender) =>
            attach(sender, 'Photo', file('IMG_1.JPG', fixture('rotated-located.jpg'))),
        check: async (reader) => {
            expect(await coloursOf(reader, await pictureOf(reader), TOP_AND_BOTTOM)).toEqual([
                'red',
                'blue',
            ]);
            expect(hasLocation(await openBytes(reader))).toBe(false);
        },
    },
    video: {
        send: (sender) => attach(sender, 'Video', file('located.mp4')),
        check: async (reader) => {
            await playToEnd(reader);
            const video = reader.page.locator('video');
            // It is 96 by 64, turned on its side.
            await expect(video).toHaveJSProperty('videoHeight', 96);
            await expect(video).toHaveJSProperty('controls', false);
            await expect(video).toHaveJSProperty('disablePictureInPicture', true);
            expect(hasLocation(await openBytes(reader))).toBe(false);
        },
    },
    document: {
        send: (sender) => attach(sender, 'Document', file('<b>Plan.PDF', pdfOfPages(2))),
        check: async (reader) => {
            await expect(reader.text('<b>Plan.PDF')).toBeVisible();
            await reader.button('Show only the words').click();
            expect(await reader.nextLine()).toBe('Page 1');
        },
    },
    voice: {
        send: async (sender) => {
            await choose(sender, 'Voice');
            await record(sender);
            await sendReviewed(sender);
        },
        check: playToEnd,
    },
};

const exchangeEachKind = async (server, sender, readers) => {
    const before = await storedAttachments(server);
    await Promise.all([sender, ...readers].map(watchBlobs));
    for (const { send, check } of Object.values(KINDS)) {
        await send(sender);
        for (const reader of readers) {
            expect((await storedAttachments(server)).blobs).toHaveLength(before.blobs.length + 1);
            await reader.openSealed();
            await check(reader);
            await reader.closeReader();
            await expect(reader.sealed).toHaveCount(0);
        }
        await expect.poll(() => storedAttachments(server)).toEqual(before);
        for (const person of [sender, ...readers]) {
            await expect.poll(() => leftovers(person)).toEqual(NOTHING);
        }
    }
};

/** Someone in a browser, in a conversation with a headless `other`. */
const withHeadless = async (people, options) => {
    const [person, other] = await Promise.all([
        people.signIn(options),
        people.headless({ name: 'Other' }),
    ]);
    await person.startConversation(other);
    const chat = await other.until(({ conversations }) => Object.keys(conversations)[0]);
    await watchBlobs(person);
    return { person, other, chat };
};

test('each kind is sent, shown and gone, one to one and in a group', async ({ people, server }) => {
    test.slow();
    const [{ sender, recipient }, third] = await Promise.all([
        people.pair(MICROPHONE),
        people.signIn({ name: 'Third' }),
    ]);
    await exchangeEachKind(server, sender, [recipient]);
    await sender.startGroup('Crew', [recipient, third]);
    await Promise.all([recipient, third].map((member) => member.openConversation('Crew')));
    await exchangeEachKind(server, sender, [recipient, third]);
});

test('check 4: the 11th free attachment opens the paywall, and nothing is uploaded', async ({
    people,
    server,
}) => {
    const { person } = await withHeadless(people);
    for (let count = 1; count <= FREE_ATTACHMENTS; count += 1) {
        await pickFile(person, 'Document', file('note.txt', `Note ${count}`));
        await person.confirm('Send');
        await expect(person.outgoing.first()).toContainText('Delivered');
    }
    await expect(person.outgoing.filter({ hasText: 'Sending' })).toHaveCount(0);
    const before = await storedAttachments(server);
    const uploads = [];
    person.page.on('request', (sent) => sent.url().includes('/attachments') && uploads.push(sent));

    await person.button('Attach').click();
    await expect(person.button('Start free trial')).toBeVisible();
    await expect(person.text('You have used your 10 free attachments.')).toBeVisible();
    expect(uploads).toEqual([]);
    expect(await storedAttachments(server)).toEqual(before);

    await person.back();
    await person.send('Text still goes');
});

test('ordinary files are shown, or refused with the cause', async ({ people }) => {
    const { sender, recipient } = await people.pair();
    await Promise.all([sender, recipient].map(watchBlobs));
    for (const [title, chosen, cause] of [
        ['Photo', file('photo.heic'), 'cannot read HEIC'],
        ['Photo', file('empty.jpg', ''), 'is empty'],
        ['Video', file('too-long.mp4'), 'longer than 3 minutes'],
        ['Video', file('hevc.mp4'), 'is HEVC'],
        ['Document', file('password.pdf'), 'has a password'],
        ['Document', file('cut.pdf', opaquePdf(randomBytes(99))), 'PDF is damaged'],
    ]) {
        await pickFile(sender, title, chosen);
        await expect(sender.dialog.getByRole('alert')).toContainText(cause);
    }
    expect(await leftovers(sender)).toEqual(NOTHING);

    const exchange = async (title, chosen, check) => {
        await attach(sender, title, chosen);
        await recipient.openSealed();
        await check();
        await recipient.closeReader();
    };
    const firstLineIs = (line) => async () => expect(await recipient.nextLine()).toBe(line);
    const wordsAre = (line) => async () => {
        await recipient.button('Show only the words').click();
        await firstLineIs(line)();
    };

    await exchange('Photo', file('located.png'), async () => {
        const halves = [
            [0.3, 0.5],
            [0.7, 0.5],
        ];
        expect(await coloursOf(recipient, await pictureOf(recipient), halves)).toEqual([
            'red',
            'blue',
        ]);
        expect(hasLocation(await openBytes(recipient))).toBe(false);
    });
    await exchange('Video', file('CLIP.MOV', fixture('located.mov')), () => playToEnd(recipient));
    await exchange('Video', file('fragmented.mp4'), () => playToEnd(recipient));
    await exchange('Document', file('letter.docx'), firstLineIs('Confidential'));
    await exchange(
        'Document',
        file('A.TXT', Buffer.from('\ufeffCafé\r\nmore', 'utf16le')),
        firstLineIs('Café'),
    );
    await exchange('Document', file('print-restricted.pdf'), wordsAre('Quarterly figures'));
    await exchange('Document', file('long.pdf', pdfOfPages(1500)), async () => {
        await recipient.button('Forward 10 pages').click();
        await expect(recipient.text('11 of 1500')).toBeVisible();
        await wordsAre('Page 11')();
    });
    // A fax, a JPEG 2000 and Japanese text: each needs one of pdf.js's assets.
    await exchange('Document', file('scan.pdf'), async () => {
        for (const page of [1, 2]) {
            await expect(recipient.page.getByAltText(`Page ${page}`)).toBeAttached();
            await expect
                .poll(async () => coloursOf(recipient, await pictureOf(recipient), TOP_AND_BOTTOM))
                .toEqual(['dark', 'white']);
            await recipient.button('Next page').click();
        }
        await wordsAre('東京')();
    });
    expect(await leftovers(recipient)).toEqual(NOTHING);
});

test('a masked photo shows only under the pointer, and outlasts a resize', async ({ people }) => {
    const { person, other, chat } = await withHeadless(people);
    await sendFile(other, chat, fixture('rotated-located.jpg'), { type: 'photo' });
    await person.openSealed();
    await pictureOf(person);
    const stage = person.page.getByTestId('masked-stage');
    const seen = async () => coloursOf(person, await stage.screenshot(), TOP_AND_BOTTOM);
    const pointAt = async (share) => {
        const { x, y, width, height } = await stage.boundingBox();
        await person.page.mouse.move(x + width / 2, y + height * share + 32);
    };
    expect(await seen()).toEqual(['dark', 'dark']);

    await person.page.setViewportSize({ width: 700, height: 500 });
    await pointAt(0.3);
    await person.page.mouse.down();
    await expect.poll(seen).toEqual(['red', 'dark']);
    await pointAt(0.7);
    await expect.poll(seen).toEqual(['dark', 'blue']);
    await person.page.mouse.up();
    await expect.poll(seen).toEqual(['dark', 'dark']);
});

test('a download that is cut spends no read, and a retry works', async ({ people, server }) => {
    const { person, other, chat } = await withHeadless(people);
    const text = `The first line\n${randomBytes(100_000).toString('hex')}`;
    const id = await sendFile(other, chat, text);
    // Passes on the real reply's start, and then drops the connection.
    const cutter = createServer(({ url, headers }, response) => {
        const { authorization } = headers;
        request(server.url + url, { headers: { authorization } }, (real) => {
            response.writeHead(real.statusCode, real.headers);
            real.once('data', (chunk) => {
                real.destroy();
                response.write(chunk.subarray(0, 1000), () => response.destroy());
            });
        }).end();
    }).listen(0, '127.0.0.1');
    await once(cutter, 'listening');
    await person.page.route(
        '**/attachments/*',
        (route) =>
            route.continue({
                url: route
                    .request()
                    .url()
                    .replace(server.url, `http://127.0.0.1:${cutter.address().port}`),
            }),
        { times: 1 },
    );

    const wasCut = once(cutter, 'request');
    await person.sealed.click();
    await person.button('Open message').click();
    await wasCut;
    await expect(person.button('Try again')).toBeVisible();
    cutter.close();
    await other.settle();
    expect(other.message(id)).toMatchObject({ status: 'delivered', readCount: 0 });

    await person.button('Try again').click();
    expect(await person.nextLine()).toBe('The first line');
    await person.button('Next page').click();
    await expect(person.text(/^2 of \d+$/)).toBeVisible();
});

test('a failed upload waits through a reload, and another is cancelled', async ({ people }) => {
    const { person, other, chat } = await withHeadless(people);
    await person.context.route('**/attachments?*', (route) => route.abort());
    for (const text of ['kept', 'cancelled']) {
        await pickFile(person, 'Document', file('note.txt', text));
        await person.confirm('Send');
    }
    await expect.poll(() => leftovers(person)).toEqual({ ...NOTHING, queued: 2 });
    await person.button('Cancel').first().click();
    await expect.poll(() => leftovers(person)).toEqual({ ...NOTHING, queued: 1 });

    await person.page.reload();
    await person.context.unrouteAll();
    const id = await other.until(({ messages }) => Object.keys(messages[chat] ?? {})[0]);
    expect((await readFile(other, id)).text).toBe('kept');
    await expect.poll(() => leftovers(person)).toEqual(NOTHING);
});

test('a refused microphone is explained; a recording outlasts a resize and a stray tap', async ({
    people,
}) => {
    const { person } = await withHeadless(people, { permissions: [] });
    await choose(person, 'Voice');
    await person.button('Record').click();
    await expect(person.dialog.getByRole('alert')).toContainText('site settings');
    await person.confirm('Close');
    await person.send('Text still goes');

    await person.context.grantPermissions(MICROPHONE.permissions);
    await choose(person, 'Voice');
    await record(person);
    await person.confirm('Re-record');
    await person.button('Record').click();
    await expect(person.button('Stop')).toBeVisible();
    await person.page.setViewportSize({ width: 844, height: 390 });
    await person.page.keyboard.press('Escape');
    await expect(person.text('This recording has not been sent.')).toBeVisible();
    await expect(person.dialog.getByRole('timer')).not.toHaveText('0:00');
    await person.button('Stop').click();
    await playToEnd(person);
    await sendReviewed(person);
    await expect.poll(() => leftovers(person)).toEqual(NOTHING);
});
