import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from '@playwright/test';
import { gather } from '../acceptance/people.js';
import { npm } from '../launcher/npm.js';
import { ROOT } from '../launcher/paths.cjs';
import { openTerminal } from '../testing/command.js';
import { startMailServer } from '../testing/mail-server.js';

/** Each resolves to what a person would give to `npm install`. */
const SOURCES = {
    async 'npm pack'(folder) {
        await npm(['pack', '--pack-destination', folder]);
        return join(
            folder,
            readdirSync(folder).find((name) => name.endsWith('.tgz')),
        );
    },
    // What is committed, not what is in the working tree.
    'a git URL': () => `git+${pathToFileURL(ROOT)}`,
};

async function signInByMail(person, mail) {
    await person.requestCode();
    await expect(person.field('6-digit code')).toBeVisible();
    await person.field('6-digit code').fill(mail.codeFor(person.email));
    await person.field('Your name').fill(person.name);
    await person.button('Start messaging').click();
    await person.untilConnected();
}

async function sendAndReadOnce(browser, server, mail) {
    const people = gather(browser, server);
    const signIn = async (name) => {
        const person = await people.arrive({ name });
        await (mail ? signInByMail(person, mail) : person.signIn());
        return person;
    };
    const [sender, recipient] = [await signIn('Sender'), await signIn('Recipient')];
    await sender.startConversation(recipient);
    await sender.send('Only once');
    await recipient.openConversation(sender.name);

    expect(await recipient.read()).toBe('Only once');
    await expect(recipient.sealed).toHaveCount(0);
    await expect(sender.outgoing.getByText('Read', { exact: true })).toBeVisible();
    expect((await sender.page.request.get(`${server.url}/l`)).status()).toBe(200);
    expect(await people.end()).toEqual([]);
}

for (const [source, locate] of Object.entries(SOURCES)) {
    test.describe(`installed from ${source}`, () => {
        let folder, project, terminal;
        const npx = (args, env) => {
            terminal = openTerminal(['npx', '--no', 'mayfly', ...args], { cwd: project, env });
            return terminal.server();
        };

        test.beforeAll(async () => {
            folder = mkdtempSync(join(tmpdir(), 'mayfly-package-'));
            project = join(folder, 'an empty project');
            mkdirSync(project);
            // Without it npm would install into any project that it finds further up.
            writeFileSync(join(project, 'package.json'), '{}');
            await npm(['install', '--no-audit', '--no-fund', await locate(folder)], {
                cwd: project,
            });
        });
        test.afterEach(async () => {
            const { output } = await terminal.pressCtrlC();
            expect(output).toContain('Mayfly has stopped');
            expect(output).not.toMatch(/Installing|Building|ERROR/);
        });
        test.afterAll(() => rmSync(folder, { recursive: true }));

        test('npx mayfly carries a message that is read once', async ({ browser }) => {
            await sendAndReadOnce(browser, await npx([]));
            expect(existsSync(join(project, 'mayfly-data', 'trial'))).toBe(true);
        });

        test('npx mayfly serve does too, with codes by mail', async ({ browser }) => {
            const mail = await startMailServer();
            const server = await npx(['serve'], {
                PUBLIC_URL: 'http://localhost',
                SMTP_URL: mail.url,
            });
            await sendAndReadOnce(browser, server, mail);
            await mail.stop();
        });
    });
}
