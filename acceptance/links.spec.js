import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from './people.js';

const SECRET = 'marker-one opens the gate';
const GONE = 'This message is no longer available.';

const heading = ({ page }, name) => page.getByRole('heading', { name });
const shownLine = ({ page }) => page.getByRole('status', { name: 'Shown line' });

/** Makes a link on the server's compose page, with no account. */
const makeLink = async (people, server, text = SECRET) => {
    const writer = await people.arrive({ url: `${server.url}/l` });
    await writer.field('Message').fill(text);
    await writer.button('Make a sealed link').click();
    await expect(heading(writer, 'Your link is ready')).toBeVisible();
    return writer.field('Sealed link').inputValue();
};

const open = async (reader) => {
    await reader.button('Open it now').click();
    await expect(reader.text(/^\d+ lines?$/)).toBeVisible();
};

const nextLine = async (reader) => {
    await reader.button('Next line').click();
    return shownLine(reader).textContent();
};

const readAt = async (people, url) => {
    const reader = await people.arrive({ url });
    await open(reader);
    return nextLine(reader);
};

const hide = ({ page }, hidden = true) =>
    page.evaluate((value) => {
        Object.defineProperties(document, {
            hidden: { value, configurable: true },
            visibilityState: { value: value ? 'hidden' : 'visible', configurable: true },
        });
        document.dispatchEvent(new Event('visibilitychange'));
    }, hidden);

test('check 12: a sealed link that has been opened once is no longer available', async ({
    people,
    server,
}) => {
    const requests = [];
    const arrive = async (url) => {
        const person = await people.arrive({ url: 'about:blank' });
        await person.context.route('**', async (route) => {
            const request = route.request();
            requests.push([request.url(), await request.allHeaders(), request.postData()]);
            await route.continue();
        });
        await person.page.goto(url);
        return person;
    };

    const writer = await arrive(`${server.url}/l`);
    await expect(writer.text(/Protection is weaker here/)).toBeVisible();
    await writer.field('Message').fill(SECRET);
    await writer.button('Make a sealed link').click();
    await expect(heading(writer, 'Your link is ready')).toBeVisible();
    const url = await writer.field('Sealed link').inputValue();
    const [address, key] = url.split('#');
    const id = address.split('/').at(-1);
    const blobs = path.join(server.dataDir, 'blobs/links');
    expect(await readFile(path.join(blobs, id), 'latin1')).not.toContain('marker');

    const first = await arrive(url);
    await expect(first.page).toHaveURL(address);
    await open(first);
    expect(await first.page.content()).not.toContain('marker-one');
    expect(await nextLine(first)).toBe(SECRET);
    await first.button('Destroy').click();
    expect(await first.page.content()).not.toContain('marker-one');
    expect(await first.page.evaluate(() => JSON.stringify(history.state))).not.toContain(key);
    await expect.poll(() => readdir(blobs)).not.toContain(id);

    await expect(heading(await arrive(url), GONE)).toBeVisible();
    for (const again of [() => first.page.reload(), () => first.page.goto(url)]) {
        await again();
        await expect(first.text(/It was opened already/)).toBeVisible();
        await expect(first.page).toHaveURL(address);
    }

    const seen = JSON.stringify(requests) + server.output();
    expect(seen).toContain('ciphertext');
    const asBase64 = Buffer.from(key, 'base64url').toString('base64');
    [key, asBase64, 'marker', 'referer":"http'].forEach((one) => expect(seen).not.toContain(one));
    expect(requests.filter(([to]) => !to.startsWith(`${server.url}/`))).toEqual([]);
});

test('of two people who both see the button, only the first to tap reads', async ({
    people,
    server,
}) => {
    const url = await makeLink(people, server);
    const [quick, slow] = [await people.arrive({ url }), await people.arrive({ url })];
    await expect(slow.button('Open it now')).toBeVisible();
    await open(quick);
    await slow.button('Open it now').click();
    await expect(heading(slow, GONE)).toBeVisible();
});

test('a preview that runs the script, and clicks, leaves the link intact', async ({
    people,
    server,
}) => {
    const url = await makeLink(people, server);
    const scanner = await people.arrive({ url });
    await expect(scanner.button('Open it now')).toBeVisible();
    await scanner.button('Open it now').evaluate((button) => button.click());
    await expect(scanner.button('Open it now')).toHaveAttribute('aria-busy', 'false');

    expect(await readAt(people, url)).toBe(SECRET);
});

test('a cut-off, missing or wrong key is named, and leaves the link intact', async ({
    people,
    server,
}) => {
    const url = await makeLink(people, server);
    const [address] = url.split('#');
    const reader = await people.arrive({ url: 'about:blank' });
    for (const [damaged, cause] of [
        [url.slice(0, -1), /The end of this link is cut off/],
        [address, /This link has lost its key/],
        [`${address}#${'A'.repeat(43)}`, /This link's key is wrong/],
        [address.slice(0, -3), /not a whole sealed link/],
    ]) {
        await reader.page.goto(damaged);
        await expect(reader.page.getByRole('alert')).toHaveText(cause);
        await expect(reader.button('Open it now')).toBeHidden();
        expect(reader.page.url()).not.toContain('#');
    }

    await reader.page.goto(`${url.replace('#', '%23')}).`);
    await expect(reader.page).toHaveURL(address);
    await open(reader);
    expect(await nextLine(reader)).toBe(SECRET);
});

test('a lost reply, a reload and a hidden tab lose nothing', async ({ people, server }) => {
    const reader = await people.arrive({ url: await makeLink(people, server) });
    const loseReply = async (route) => {
        await route.fetch();
        await route.abort();
    };
    await reader.page.route('**/open', loseReply, { times: 1 });
    await reader.button('Open it now').click();
    await expect(reader.page.getByRole('alert')).toHaveText(/Can't reach the server/);

    await reader.page.reload();
    await hide(reader);
    await reader.button('Open it now').click();
    await expect(heading(reader, 'It has not opened yet')).toBeVisible();

    await hide(reader, false);
    await reader.button('Try again').click();
    await expect(reader.text('1 line')).toBeVisible();
    expect(await nextLine(reader)).toBe(SECRET);

    await hide(reader);
    await expect(heading(reader, GONE)).toBeVisible();
    expect(await reader.page.content()).not.toContain('marker-one');
});

test('text stays text, a line shows only under the pointer, and 30 idle seconds end it', async ({
    people,
    server,
}) => {
    const lines = ['<img src=x onerror=f()>', '</script>  &amp; 👩‍👩‍👧', 'مرحبا بالعالم'];
    const url = await makeLink(people, server, lines.join('\n'));
    const reader = await people.arrive({ url: 'about:blank' });
    await reader.page.clock.install();
    await reader.page.goto(url);
    await open(reader);

    for (const [index, line] of lines.entries()) {
        const { x, y } = await reader.page.locator('#rows div').nth(index).boundingBox();
        await reader.page.mouse.move(x + 4, y + 4);
        await expect.poll(() => shownLine(reader).textContent()).toBe(line);
    }
    await reader.page.mouse.move(0, 0);
    await expect(shownLine(reader)).toHaveText('');

    await reader.page.clock.pauseAt(await reader.page.evaluate(() => Date.now() + 10_000));
    await reader.button('Previous line').click();
    await reader.page.clock.runFor(29_000);
    await expect(reader.page.getByRole('timer')).toHaveText(/^[12]$/);
    await reader.page.clock.runFor(1500);
    await expect(heading(reader, GONE)).toBeVisible();
});

test('the compose page takes an extension’s text, keeps it on failure, and hands back the link', async ({
    people,
    server,
}) => {
    const writer = await people.arrive({ url: 'about:blank' });
    await writer.page.addInitScript((text) => {
        window.mayflySelection = { text: () => text };
        window.mayflyConversation = { insert: (link) => (window.inserted = link) };
    }, SECRET);
    await writer.page.goto(`${server.url}/l?embedded`);
    const failsWith = async (cause) => {
        await writer.button('Make a sealed link').click();
        await expect(writer.page.getByRole('alert')).toHaveText(cause);
    };

    await writer.context.setOffline(true);
    await failsWith(/Can't reach the server/);
    await expect(writer.field('Message')).toHaveValue(SECRET);
    await writer.context.setOffline(false);
    await writer.field('Message').fill(' \n');
    await failsWith('A message cannot be empty.');
    await writer.field('Message').fill('x'.repeat(4001));
    await failsWith('A message can be at most 4,000 characters.');

    await writer.field('Message').fill(SECRET);
    await writer.button('Make a sealed link').click();
    await writer.button('Put it in the conversation').click();
    expect(await readAt(people, await writer.page.evaluate(() => window.inserted))).toBe(SECRET);
});

test('the app makes and opens a link, and sends no token with it', async ({ people }) => {
    const writer = await people.signIn();
    await writer.goTo('Settings');
    await writer.row('Make a sealed link').click();
    await writer.field('Message').fill(SECRET);
    const making = writer.page.waitForRequest('**/links');
    await writer.button('Make a sealed link').click();
    expect(await (await making).allHeaders()).not.toHaveProperty('authorization');
    const url = await writer.page.getByTestId('sealed-link').textContent();

    const reader = await people.arrive();
    await reader.row('Use a sealed link instead').click();
    await reader.button('Open a link that you got').click();
    await reader.field('Sealed link').fill(`Look: ${url}!`);
    const opening = reader.context.waitForEvent('page');
    await reader.button('Continue').click();
    reader.page = await opening;
    await open(reader);
    expect(await nextLine(reader)).toBe(SECRET);
});
