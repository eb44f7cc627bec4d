import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isRunning } from './lock.js';
import { mongoClient } from './mongo-client.js';
import { passwordAccess } from './mongod-access.js';
import { startMongod } from './mongod.js';
import { ROOT } from './paths.cjs';

const socketPath = (url) => decodeURIComponent(new URL(url).host);

async function withNotes(url, work) {
    const client = await mongoClient(url);
    try {
        return await work(client.db().collection('notes'));
    } finally {
        await client.close();
    }
}

describe('a private mongod', () => {
    let folder;
    let mongod;
    beforeEach(() => {
        folder = mkdtempSync(join(tmpdir(), 'mayfly-spec-'));
    });
    afterEach(async () => {
        await mongod?.stop();
        rmSync(folder, { recursive: true });
    });

    test('keeps its data and its URL through a SIGKILL, in a folder with an awkward name', async () => {
        const dataDir = join(folder, `My Files, ${'é'.repeat(60)}`);
        mongod = await startMongod({ dataDir });
        const { url } = mongod;
        expect(statSync(dirname(socketPath(url))).mode & 0o777).toBe(0o700);
        await withNotes(url, (notes) => notes.insertOne({}, { writeConcern: { j: true } }));

        process.kill(mongod.pid, 'SIGKILL');
        await mongod.exited;
        mongod = await startMongod({ dataDir });

        expect(await withNotes(url, (notes) => notes.countDocuments())).toBe(1);
        await mongod.stop();
        rmSync(dirname(socketPath(url)), { recursive: true });
    });

    test('refuses a folder that is in use, and leaves its user undisturbed', async () => {
        mongod = await startMongod({ dataDir: folder });
        await expect(startMongod({ dataDir: folder })).rejects.toThrow('its own DATA_DIR');
        expect(await withNotes(mongod.url, (notes) => notes.countDocuments())).toBe(0);
    });

    test('needs a password where it has to use a port', async () => {
        mongod = await startMongod({ dataDir: folder, access: passwordAccess });
        const count = (notes) => notes.countDocuments();
        expect(await withNotes(mongod.url, count)).toBe(0);
        await expect(
            withNotes(`mongodb://${new URL(mongod.url).host}/mayfly`, count),
        ).rejects.toThrow('requires authentication');
    });

    test('ends, and its temporary folder goes, when its parent is killed', async () => {
        const script = `
            const { startMongod } = await import('./launcher/mongod.js');
            console.log(JSON.stringify(await startMongod()));`;
        const parent = spawn(process.execPath, ['--input-type=module', '-e', script], {
            cwd: ROOT,
        });
        const { pid, url } = JSON.parse(await once(parent.stdout, 'data'));
        expect(isRunning(pid)).toBe(true);

        parent.kill('SIGKILL');
        while (existsSync(dirname(socketPath(url)))) await sleep(50);

        expect(isRunning(pid)).toBe(false);
    });
});
