import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import paths from '../../../testing/paths.cjs';
import { storedContent } from '../../../testing/wire-storage.js';
import { NO_CONTENT, refusal, useServer } from '../../../testing/wire-suite.js';
import { newKey, newKeys, newPair } from '../../../testing/wire.js';

const MAKE_SAFE = `
    import { openServices } from './main.js';
    import { RestoreService } from './services/restore.service.js';
    import { readSettings } from './settings.js';
    const services = await openServices(readSettings(process.env));
    await services.get(RestoreService).makeSafe();
    await services.close();`;

const server = useServer();

test('after a restore no old message opens, no old key is handed out, and devices start afresh', async () => {
    const { sender, recipient, conversationId } = await newPair(server, { keys: 0 });
    const oneTimeKeys = newKeys(3);
    await recipient.uploadKeys({ oneTimeKeys });
    const { id } = await sender.send(conversationId);
    await sender.draft(conversationId);
    const { cursor } = await recipient.sync();

    await promisify(execFile)(process.execPath, ['--input-type=module', '--eval', MAKE_SAFE], {
        cwd: paths.fromRoot('server/dist'),
        env: { MONGODB_URL: server.mongodbUrl, DATA_DIR: server.dataDir },
    });

    expect(await recipient.read(id)).toEqual(refusal('gone'));
    expect(await storedContent(server, id)).toEqual(NO_CONTENT);
    await expect(sender.draft(conversationId)).rejects.toMatchObject({ code: 'no_devices' });
    const sync = await recipient.sync(cursor);
    expect(sync).toMatchObject({ full: true, messages: [], keysLeft: 0, spareKeyId: null });
    const oldKeys = [...oneTimeKeys, recipient.registration.spareKey];
    expect(sync.spentKeyIds.sort()).toEqual(oldKeys.map((key) => key.id).sort());

    const spareKey = newKey();
    await recipient.uploadKeys({ oneTimeKeys, spareKey });
    expect((await sender.send(conversationId)).envelopes).toMatchObject([{ keyId: spareKey.id }]);
});
