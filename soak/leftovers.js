import { HOUR_MS, KEY_HOLD_MS } from '@mayfly/protocol/limits';

const settleAll = (devices) => Promise.all(devices.map((device) => device.settle()));

const namesOf = (values, pattern) => Object.keys(values).filter((name) => pattern.test(name));

const leftOnDevice = (device) => {
    const { records, secrets } = device.storage();
    const oneTimeSecrets = namesOf(secrets, /^key:/).filter(
        (name) => !secrets[name].includes('spareSince'),
    );
    const bubbles = Object.values(device.state().messages)
        .flatMap(Object.values)
        .filter(({ envelope }) => envelope !== 'none');
    return {
        'spent secrets': oneTimeSecrets.length - device.state().keysLeft,
        'content keys': namesOf(secrets, /^contentKey:/).length,
        'queued records': namesOf(records, /^(outbox|claim|receipt):/).length,
        bubbles: bubbles.length,
    };
};

/** Once every message has ended: counts, by name, whatever should be gone and is not. */
export const findLeftovers = async ({ servers, devices, countBlobs }) => {
    await settleAll(devices);
    // What a crash or an abandoned send leaves behind is the sweep's to find, within a day.
    await Promise.all(servers.map((server) => server.advanceClock(KEY_HOLD_MS + HOUR_MS)));
    await Promise.all(servers.map((server) => server.sweep()));
    await settleAll(devices);
    await settleAll(devices);

    const count = (name, filter) => servers[0].db.collection(name).countDocuments(filter);
    const found = {
        envelopes: await count('messages', { 'slots.ciphertext': { $exists: true } }),
        bodies: (await count('messages', { body: { $exists: true } })) + (await count('bodies')),
        attachments: await count('attachments'),
        blobs: await countBlobs(),
    };
    for (const [name, left] of devices.map(leftOnDevice).flatMap(Object.entries)) {
        found[name] = (found[name] ?? 0) + Math.abs(left);
    }
    return Object.fromEntries(Object.entries(found).filter(([, left]) => left > 0));
};
