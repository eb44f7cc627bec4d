import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort, startDaemon } from '../launcher/processes.js';
import { findOrInstall } from '../launcher/programs.js';
import { S3Blobs } from '../server/src/services/blobs/s3-blobs.js';
import { s3Url } from '../server/src/setting-parsers.js';

const PARTS = ['master', 'volume', 'filer', 's3'];
const READY_TRIES = 120;
const RETRY_MS = 500;

/** SeaweedFS opens its S3 port before it can store anything. */
async function untilWritable(bucket) {
    for (let tries = 1; ; tries += 1) {
        try {
            (await bucket.request('PUT', '', { accept: [200, 409] })).resume();
            await bucket.put('probe', [Buffer.alloc(100_000)], 100_000);
            return await bucket.delete('probe');
        } catch (error) {
            if (tries === READY_TRIES) throw error;
            await sleep(RETRY_MS);
        }
    }
}

/** A real S3-compatible store on loopback, with one bucket and its files under `folder`. */
export async function startSeaweed(folder) {
    const dir = join(folder, 'seaweed');
    const config = join(dir, 's3.json');
    // The slash is one that a URL must escape, as in many real secrets.
    const credentials = { accessKey: 'mayfly', secretKey: `${randomUUID()}/+` };
    mkdirSync(dir);
    writeFileSync(
        config,
        JSON.stringify({
            identities: [{ name: 'mayfly', credentials: [credentials], actions: ['Admin'] }],
        }),
    );

    const options = {
        dir,
        ip: '127.0.0.1',
        'ip.bind': '127.0.0.1',
        'master.telemetry': false,
        'master.volumeSizeLimitMB': 256,
        'volume.max': 32,
        'volume.minFreeSpace': '100MiB',
        'volume.preStopSeconds': 0,
        'filer.localSocket': join(dir, 'filer.sock'),
        s3: true,
        's3.config': config,
        's3.localSocket': join(dir, 's3.sock'),
        's3.port.iceberg': 0,
    };
    for (const part of PARTS) {
        options[`${part}.port`] = await freePort();
        options[`${part}.port.grpc`] = await freePort();
    }
    const daemon = await startDaemon({
        command: await findOrInstall('weed', 'seaweedfs'),
        args: ['server', ...Object.entries(options).map(([name, value]) => `-${name}=${value}`)],
        env: { AWS_EC2_METADATA_DISABLED: 'true' },
        // It has no option for where these sockets go.
        scratchPaths: PARTS.map(
            (part) => `/tmp/seaweedfs-${part}-grpc-${options[`${part}.port.grpc`]}.sock`,
        ),
        readyText: 'S3 API Server',
    });
    // Its own shutdown takes a quarter of a minute, and nothing here is worth keeping.
    const stop = () => {
        process.kill(daemon.pid, 'SIGKILL');
        return daemon.exited;
    };

    const url = `http://${credentials.accessKey}:${encodeURIComponent(credentials.secretKey)}@127.0.0.1:${options['s3.port']}/mayfly`;
    const bucket = new S3Blobs(s3Url(url));
    await untilWritable(bucket).catch(async (error) => {
        await stop();
        throw error;
    });
    return {
        url,
        /** The first thousand keys in the bucket. */
        async keys() {
            const listing = await text(
                await bucket.request('GET', '?list-type=2', { accept: [200] }),
            );
            return [...listing.matchAll(/<Key>(.*?[^/])<\/Key>/g)].map(([, key]) => key);
        },
        stop,
    };
}
