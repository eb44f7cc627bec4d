import { fromBase64, toBase64 } from '@mayfly/protocol/bytes';
import {
    KEY_REFILL_AT,
    KEY_STOCK,
    MAX_ERASED_KEYS_PER_CALL,
    SPARE_KEY_LIFETIME_MS,
} from '@mayfly/protocol/limits';
import { createIdentity } from '@mayfly/protocol/sealing/envelope';
import { v4 as newId } from 'uuid';

import { deletions } from './savedValues.js';
import { createWorker } from './worker.js';

const encodePair = ({ publicKey, secretKey }) => ({
    publicKey: toBase64(publicKey),
    secretKey: toBase64(secretKey),
});

const decodePair = ({ publicKey, secretKey }) => ({
    publicKey: fromBase64(publicKey),
    secretKey: fromBase64(secretKey),
});

const publicPart = ({ id, publicKey }) => ({ id, publicKey });

/** This device's secret keys: making them, stocking the server, and erasing them. */
export const createKeyring = (life, { connection, onMoreSpent }) => {
    const { records, secrets, ports } = life;
    const erasedKeyIds = new Set();
    let identity = null;
    let spareKeyId = null;

    const makeKey = async (extra) => ({
        id: newId(),
        ...encodePair(await ports.cipher.keyPair()),
        ...extra,
    });

    const makeSpare = () => makeKey({ spareSince: life.now() });

    const saveKeys = (keys) =>
        secrets.write(Object.fromEntries(keys.map(({ id, ...key }) => [`key:${id}`, key])));

    const spareIsDue = () =>
        life.now() - (secrets.get(`key:${spareKeyId}`)?.spareSince ?? 0) >= SPARE_KEY_LIFETIME_MS;

    /** The list is saved before the secrets, so that a crash never strands a secret unlisted. */
    const prepareUpload = async () => {
        const { keysLeft } = life.get();
        const keys = spareIsDue() ? [await makeSpare()] : [];
        for (let stock = keysLeft; keysLeft <= KEY_REFILL_AT && stock < KEY_STOCK; stock += 1) {
            keys.push(await makeKey());
        }
        if (keys.length > 0) {
            await records.write({ keyUpload: keys.map(({ id }) => id) });
            await saveKeys(keys);
        }
    };

    const upload = async () => {
        const keys = (records.get('keyUpload') ?? [])
            .map((id) => ({ id, ...secrets.get(`key:${id}`) }))
            .filter((key) => key.secretKey);
        const spare = keys.find((key) => key.spareSince);
        const erased = [...erasedKeyIds].slice(0, MAX_ERASED_KEYS_PER_CALL);
        const { keysLeft } = await connection.api.updateKeys({
            oneTimeKeys: keys.filter((key) => key !== spare).map(publicPart),
            spareKey: spare && publicPart(spare),
            erasedKeyIds: erased,
        });
        erased.forEach((id) => erasedKeyIds.delete(id));
        spareKeyId = spare?.id ?? spareKeyId;
        await records.write({ keyUpload: null });
        life.set({ keysLeft });
        if (keys.length > 0 || erasedKeyIds.size > 0) {
            restock();
        }
        if (erased.length === MAX_ERASED_KEYS_PER_CALL) {
            onMoreSpent();
        }
    };

    const restock = createWorker(life, 'Restocking keys', async () => {
        if (!records.get('keyUpload')) {
            await prepareUpload();
        }
        if (records.get('keyUpload') || erasedKeyIds.size > 0) {
            await connection.inTurn(upload);
        }
    });

    const eraseSpent = async (keyIds) => {
        const spent = new Set(keyIds);
        await secrets.write(
            deletions(
                'key',
                keyIds.filter((id) => secrets.get(`key:${id}`)),
            ),
        );
        const forgettable = secrets.list('opened').filter(([, keyId]) => spent.has(keyId));
        await secrets.write(
            deletions(
                'opened',
                forgettable.map(([messageId]) => messageId),
            ),
        );
        keyIds.forEach((id) => erasedKeyIds.add(id));
    };

    return {
        /** Makes this device's first keys, or finds them again, and gives their public halves. */
        firstKeys: async () => {
            if (!secrets.get('identity')) {
                const spare = await makeSpare();
                await saveKeys([spare]);
                const pair = encodePair(await ports.cipher.keyPair());
                await secrets.write({ identity: { ...pair, firstSpare: publicPart(spare) } });
            }
            const { publicKey, firstSpare } = secrets.get('identity');
            return { publicKey, spareKey: firstSpare };
        },

        identity: () =>
            (identity ??= createIdentity(ports.cipher, decodePair(secrets.get('identity')))),

        /** The key pair that may open this message, or null if it has been used up. */
        pairFor: (messageId, keyId) => {
            const key = secrets.get(`key:${keyId}`);
            return key && !secrets.get(`opened:${messageId}`) ? decodePair(key) : null;
        },

        /** A spare still serves other messages, so the message is remembered instead. */
        useUp: (messageId, keyId) =>
            secrets.write(
                secrets.get(`key:${keyId}`)?.spareSince
                    ? { [`opened:${messageId}`]: keyId }
                    : { [`key:${keyId}`]: null },
            ),

        /** The server hears of it with the next upload. */
        eraseSpent,

        takeStock: async (page) => {
            await eraseSpent(page.spentKeyIds);
            spareKeyId = page.spareKeyId;
            life.set({ keysLeft: page.keysLeft });
            restock();
        },
    };
};
