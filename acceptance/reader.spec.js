import { READER_IDLE_MS, SECOND_MS } from '@mayfly/protocol/limits';

import { expect, test } from './people.js';
import { ReaderPage } from './readerPage.js';

const THREE_LINES = ['marker-one is first', 'marker-two is second', 'marker-three is last'];
const PROSE =
    'Meet me at the north entrance at half past six. The code for the gate is 4721, and the ' +
    'spare key is under the third flowerpot from the left, behind the watering can.';

const wordsOf = (lines) => lines.join(' ').split(/\s+/);

test('check 8: without a shield, Reader shows masked lines that reveal only under touch', async ({
    people,
}) => {
    const reader = await ReaderPage.open(people, THREE_LINES.join('\n'), { hasTouch: true });
    const markers = async () => (await reader.page.content()).match(/marker-\w+/g) ?? [];
    await expect(reader.bars).toHaveCount(3);
    expect(await markers()).toEqual([]);

    await reader.finger('touchStart', await reader.pointOn(0));
    await expect(reader.shown).toContainText(THREE_LINES[0]);
    expect(await markers()).toEqual(['marker-one']);

    const point = await reader.pointOn(2);
    await reader.finger('touchMove', point);
    await expect(reader.shown).toContainText(THREE_LINES[2]);
    expect(await markers()).toEqual(['marker-three']);
    const clearOfTheFinger = async () => {
        const { y, height } = await reader.shown.boundingBox();
        return point.y - (y + height);
    };
    await expect.poll(clearOfTheFinger).toBeGreaterThan(30);

    await reader.finger('touchEnd');
    await expect.poll(markers).toEqual([]);
});

test('the line under the pointer shows, and the keyboard and a screen reader go line by line', async ({
    people,
}) => {
    const reader = await ReaderPage.open(people, THREE_LINES.join('\n'));
    const { page } = reader;
    const spoken = () => page.getByTestId('reader').ariaSnapshot();

    const { x, y } = await reader.pointOn(1);
    await page.mouse.move(x, y);
    await expect(reader.shown).toContainText(THREE_LINES[1]);
    await page.mouse.move(x, 10);
    await expect(reader.shown).toHaveCount(0);
    expect(await spoken()).not.toContain('marker');

    for (const [key, index] of [
        ['ArrowDown', 2],
        ['Home', 0],
        ['End', 2],
        ['ArrowUp', 1],
    ]) {
        await page.keyboard.press(key);
        await expect(page.getByRole('status', { name: 'Shown line' })).toContainText(
            THREE_LINES[index],
        );
    }
    await expect(page.getByText('Line 2 of 3')).toBeVisible();
    expect((await spoken()).match(/marker-\w+/g)).toEqual(['marker-two']);

    await page.keyboard.press('Escape');
    await expect(reader.shown).toHaveCount(0);
    await reader.person.button('Next line').press('Enter');
    await expect(reader.shown).toContainText(THREE_LINES[2]);
});

test('lines follow the real wrapping, also after a resize and with larger text', async ({
    people,
}) => {
    const reader = await ReaderPage.open(people, PROSE);
    const lineCounts = [];
    const changes = [
        () => reader.page.setViewportSize({ width: 844, height: 390 }),
        () => reader.page.setViewportSize({ width: 320, height: 640 }),
        () => reader.person.button('Larger text').click(),
    ];

    for (const change of [null, ...changes]) {
        await change?.();
        await expect.poll(() => reader.lineCount()).not.toBe(lineCounts.at(-1));
        const lines = await reader.readAll();
        expect(wordsOf(lines.map(({ text }) => text))).toEqual(wordsOf([PROSE]));
        expect(lines.filter(({ fits }) => !fits)).toEqual([]);
        lineCounts.push(lines.length);
    }

    const [portrait, landscape, narrow, larger] = lineCounts;
    expect(landscape).toBeLessThan(portrait);
    expect(narrow).toBeGreaterThan(portrait);
    expect(larger).toBeGreaterThan(narrow);
});

test('right-to-left text, emoji, markup and spaces stay as they were written', async ({
    people,
}) => {
    const arabic =
        'نلتقي عند المدخل الشمالي في السادسة والنصف ثم افتح Mayfly Messenger وأدخل الرمز 4721';
    const family = '👩‍👩‍👧‍👦';
    const literal = '<b>two  spaces</b> &amp;';
    const reader = await ReaderPage.open(people, [arabic, family.repeat(40), literal].join('\n'));

    const lines = await reader.readAll();

    const emoji = lines.filter(({ text }) => text.includes('👩'));
    const rightToLeft = lines.slice(0, lines.indexOf(emoji[0]));
    expect(wordsOf(rightToLeft.map(({ text }) => text))).toEqual(wordsOf([arabic]));
    expect(rightToLeft.length).toBeGreaterThan(1);
    expect(lines.filter(({ side }) => side === 'right')).toEqual(rightToLeft);
    expect(emoji.length).toBeGreaterThan(1);
    expect(emoji.map(({ text }) => text.replaceAll(family, '')).join('')).toBe('');
    expect(emoji.map(({ text }) => text).join('')).toBe(family.repeat(40));
    expect(lines.at(-1).text).toBe(literal);
    expect(await reader.shown.innerText()).toContain('two  spaces');
    expect(lines.filter(({ fits }) => !fits)).toEqual([]);
});

test('the longest text scrolls by wheel, by a finger at the edge, and by keys', async ({
    people,
}) => {
    const text = Array.from({ length: 800 }, (_, index) => `w${100 + index}`).join(' ');
    const reader = await ReaderPage.open(people, text, { hasTouch: true });
    const { page } = reader;
    const firstWord = async () => Number((await reader.shown.textContent()).match(/\d+/));
    const { x, y } = await reader.pointOn(0);

    await page.mouse.move(x, y);
    await expect.poll(firstWord).toBe(100);
    await page.mouse.wheel(0, 900);
    await expect.poll(firstWord).toBeGreaterThan(180);

    await page.keyboard.press('Home');
    const { height } = page.viewportSize();
    await reader.finger('touchStart', { x, y: height / 2 });
    await reader.finger('touchMove', { x, y: height - 5 });
    await expect.poll(firstWord).toBeGreaterThan(260);
    await expect(reader.shown).toBeInViewport({ ratio: 1 });
    await reader.finger('touchEnd');

    await page.keyboard.press('End');
    await expect(reader.shown).toContainText('w899');
    await expect(reader.shown).toBeInViewport({ ratio: 1 });
});

test('nothing can be selected, copied, printed or translated', async ({ people }) => {
    const reader = await ReaderPage.open(people, THREE_LINES[0], {
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    const { page } = reader;
    await page.evaluate(() => navigator.clipboard.writeText('untouched'));
    const { x, y } = await reader.pointOn(0);

    await page.mouse.click(x, y, { clickCount: 3 });
    await expect(reader.shown).toBeVisible();
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press('ControlOrMeta+c');

    expect(await page.evaluate(() => String(getSelection()))).toBe('');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('untouched');
    const ways = await reader.shown.evaluate((line) => ({
        translate: line.translate,
        menu: line.dispatchEvent(
            new MouseEvent('contextmenu', { bubbles: true, cancelable: true }),
        ),
    }));
    expect(ways).toEqual({ translate: false, menu: false });

    await page.emulateMedia({ media: 'print' });
    await expect(page.getByTestId('reader')).toBeHidden();
    await page.emulateMedia({ media: 'screen' });

    await reader.person.closeReader();
    await reader.person.field('Message').fill('the composer selects again');
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press('ControlOrMeta+c');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('composer');
});

test('a touch restarts the ring, and 30 seconds without one destroy the message', async ({
    people,
}) => {
    const reader = await ReaderPage.open(people, THREE_LINES[0], { hasTouch: true, clock: true });
    const { page } = reader;
    const ring = page.getByRole('timer');
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5 * SECOND_MS);
    const touchThenWait = async (ms) => {
        await page.touchscreen.tap(200, 600);
        await expect(ring).toHaveText('30');
        await page.clock.runFor(100);
        await page.clock.fastForward(ms);
        await page.clock.runFor(100);
    };

    await touchThenWait(25 * SECOND_MS);
    await expect(ring).toHaveText('5');
    await expect(page.getByText('Touch to keep reading')).toBeVisible();
    await touchThenWait(READER_IDLE_MS - SECOND_MS);
    await expect(ring).toHaveText('1');

    await page.clock.runFor(SECOND_MS);
    await page.clock.resume();
    await reader.untilGone();
});

test('another window hides the message, and another tab destroys it', async ({ people }) => {
    const reader = await ReaderPage.open(people, THREE_LINES[0]);
    const { page } = reader;
    await page.keyboard.press('ArrowDown');
    await expect(reader.shown).toBeVisible();

    // Playwright keeps every page focused and visible, so the browser's events are sent by hand.
    await page.evaluate(() => window.dispatchEvent(new Event('blur')));
    await expect(page.getByText('Hidden while you are away')).toBeVisible();
    await page.keyboard.press('ArrowDown');
    expect(await page.content()).not.toContain('marker');

    await page.evaluate(() => window.dispatchEvent(new Event('focus')));
    await expect(reader.bars).toHaveCount(1);
    await expect(reader.shown).toHaveCount(0);

    await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
    });
    await reader.untilGone();
});

test("the browser's Back button destroys the message, and Forward does not bring it back", async ({
    people,
}) => {
    const reader = await ReaderPage.open(people, THREE_LINES[0]);

    await reader.page.goBack();
    await reader.untilGone();
    await reader.page.goForward();

    await expect(reader.page.getByText('This message is no longer available.')).toBeVisible();
    await reader.person.button('Back to the conversation').click();
    await reader.untilGone();
});
