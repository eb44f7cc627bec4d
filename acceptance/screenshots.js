// Takes the README's pictures from the real app: `node acceptance/screenshots.js`.
import { chromium, expect } from '@playwright/test';

import { chromiumLaunchOptions } from '../launcher/browser.js';
import paths from '../testing/paths.cjs';
import { prepareRun } from '../testing/prepare.js';
import { startServer } from '../testing/server.js';
import { gather } from './people.js';

const PHONE = { viewport: { width: 375, height: 720 }, deviceScaleFactor: 1.5, locale: 'en-US' };
// Long enough for a pressed button's ripple to fade.
const SETTLE_MS = 800;
const GROUP = 'Opening week';
const SECRET = [
    'The new door code is 4417, then the key symbol.',
    'The alarm panel is behind the coats. You have thirty seconds, and it is the same code backwards.',
    'Please do not write either of them down.',
].join('\n\n');

const takePictures = async (people) => {
    const join = (name) =>
        people.headless({ name, email: `${name.toLowerCase().replace(' ', '.')}@example.com` });
    const me = await people.signIn({ name: 'Front desk', email: 'front.desk@example.com' });
    const others = await Promise.all(['Night shift', 'Kitchen', 'Payroll', 'Landlord'].map(join));
    const [night, kitchen, payroll, landlord] = others;

    const take = async (name) => {
        await me.page.waitForTimeout(SETTLE_MS);
        await me.page.screenshot({ path: paths.fromRoot(`docs/images/${name}.png`) });
    };
    const lookAway = async () => {
        await me.page.mouse.move(0, 0);
        await me.page.evaluate(() => document.activeElement.blur());
    };
    const writeToMe = async (sender, texts) => {
        const { id } = await sender.messenger.contacts.addByEmail(me.email);
        const conversationId = await sender.messenger.conversations.startDirect(id);
        for (const text of texts) {
            await sender.send(conversationId, text);
        }
    };
    const groupOf = ({ conversations }) =>
        Object.values(conversations).find(({ kind }) => kind === 'group')?.id;
    const readInGroup = async (member) => {
        const groupId = await member.until(groupOf);
        const isMine = ({ senderName }) => senderName === me.name;
        await member.read((await member.until(() => member.timeline(groupId).find(isMine))).id);
    };

    await writeToMe(landlord, []);
    await writeToMe(kitchen, []);
    await writeToMe(payroll, ['Your payslip password.']);
    await writeToMe(night, [SECRET, 'And the safe.']);
    await me.startGroup(GROUP, [night, kitchen]);
    await me.send('The Wi-Fi password.');
    await Promise.all([night, kitchen].map(readInGroup));
    const groupId = await night.until(groupOf);
    await kitchen.send(groupId, 'Thanks.');
    await me.send('The till code.');
    await readInGroup(night);
    await night.send(groupId, 'Noted.');
    await expect(me.sealed).toHaveCount(2);
    await lookAway();
    await take('conversation');

    await me.goTo('Inbox');
    await lookAway();
    await take('inbox');

    await me.openConversation('Night shift');
    await me.openSealed();
    await me.page.getByTestId('masked-line').nth(2).hover({ force: true });
    await take('reader');
    await me.closeReader();

    await me.openInfo();
    await me.button('Mark as verified').click();
    await me.text('Verified', { exact: true }).scrollIntoViewIfNeeded();
    await me.page.mouse.wheel(0, -1000);
    await lookAway();
    await take('contact');
};

const endRun = await prepareRun();
const server = await startServer();
const browser = await chromium.launch(chromiumLaunchOptions());
const people = gather(browser, server, PHONE);
try {
    await takePictures(people);
} finally {
    await people.end();
    await browser.close();
    await server.stop();
    await endRun();
}
