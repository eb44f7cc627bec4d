// The built server, with a clock and a sweep that the parent process drives over IPC.
import { startServer } from '../server/dist/main.js';
import { Clock } from '../server/dist/services/clock.js';
import { Sweeper } from '../server/dist/services/sweeper.js';
import { readSettings } from '../server/dist/settings.js';

let clockOffsetMs = Number(process.argv[2]);
Clock.prototype.now = () => new Date(Date.now() + clockOffsetMs);

const { app, port, close } = await startServer(readSettings(process.env));

const COMMANDS = {
    setClockOffset: (ms) => {
        clockOffsetMs = ms;
    },
    sweep: () => app.get(Sweeper).sweep(),
    memory: () => {
        globalThis.gc();
        return process.memoryUsage();
    },
};

process.on('message', async ({ id, command, argument }) => {
    process.send({ id, result: await COMMANDS[command](argument) });
});
process.on('SIGTERM', () => close().then(() => process.exit()));
// Without this, a test run that is killed would leave its servers behind.
process.on('disconnect', () => process.exit());
process.send({ id: 'listening', result: port });
