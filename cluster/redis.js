import { randomUUID } from 'node:crypto';
import { freePort, startDaemon } from '../launcher/processes.js';
import { findOrInstall } from '../launcher/programs.js';

/** A real Redis on loopback that saves nothing. It keeps its URL when it is started again. */
export async function startRedis() {
    const command = await findOrInstall('redis-server', 'redis-server');
    const port = await freePort();
    const password = randomUUID();
    const args = [
        '--bind',
        '127.0.0.1',
        '--port',
        String(port),
        '--save',
        '',
        '--requirepass',
        password,
    ];
    let daemon;
    const redis = {
        url: `redis://:${password}@127.0.0.1:${port}`,
        async start() {
            daemon = await startDaemon({ command, args, readyText: 'Ready to accept connections' });
        },
        async kill() {
            process.kill(daemon.pid, 'SIGKILL');
            await daemon.exited;
        },
        stop: () => daemon.stop(),
    };
    await redis.start();
    return redis;
}
