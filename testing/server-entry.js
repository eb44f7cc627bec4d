// The built server, which the parent process starts, sweeps and moves through time over IPC.
import { startServer } from '../server/dist/main.js';
import { Clock } from '../server/dist/services/clock.js';
import { Sweeper } from '../server/dist/services/sweeper.js';
import { readSettings } from '../server/dist/settings.js';

let server;
let clockOffsetMs = 0;
Clock.prototype.now = () => new Date(Date.now() + clockOffsetMs);

const COMMANDS = {
    start: async (env) => {
        const asText = Object.entries(env).map(([name, value]) => [name, String(value)]);
        server = await startServer(readSettings({ ...process.env, ...Object.fromEntries(asText) }));
        return server.port;
    },
    close: () => server.close(),
    setClockOffset: (ms) => {
        clockOffsetMs = ms;
    },
    sweep: () => server.app.get(Sweeper).sweep(),
    memory: () => {
        globalThis.gc();
        return process.memoryUsage();
    },
};

process.on('message', async ({ id, command, argument }) => {
    process.send({ id, result: await COMMANDS[command](argument) });
});
process.on('SIGTERM', () => server.close().then(() => process.exit()));
// Without this, a test run that is killed would leave its servers behind.
process.on('disconnect', () => process.exit());
