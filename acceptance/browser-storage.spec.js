import { build } from 'esbuild';

import paths from '../testing/paths.cjs';
import { expect, test } from './people.js';

test('browser storage keeps the order of writes, and refuses a tab that has been taken over', async ({
    context,
    server,
}) => {
    const { outputFiles } = await build({
        entryPoints: [paths.fromRoot('client/src/storage/stores.web.js')],
        bundle: true,
        write: false,
        globalName: 'storage',
    });
    const openTab = async () => {
        const page = await context.newPage();
        await page.goto(`${server.url}/health`);
        return page.evaluateHandle(`${outputFiles[0].text}; storage.openStores()`);
    };

    const first = await openTab();
    await first.evaluate(({ records, secrets }) =>
        Promise.all([
            records.write({ stale: 'cleared' }),
            records.clear(),
            secrets.write({ 'key:1': 'one', 'key:2': 'two' }),
            secrets.write({ 'key:1': null, 'key:2': 'second' }),
        ]),
    );
    const second = await openTab();

    await expect(
        first.evaluate(({ secrets }) => secrets.write({ 'key:1': 'one' })),
    ).rejects.toThrow('another tab');
    expect(
        await second.evaluate(({ records, secrets }) =>
            Promise.all([records.readAll(), secrets.readAll()]),
        ),
    ).toEqual([{}, { 'key:2': 'second' }]);
});
