// Stands between a parent and a program that must not outlive it. However the parent ends, SIGKILL
// included, its IPC channel closes; this process then stops the program and clears up after it.
import { spawn } from 'node:child_process';
import { rmSync } from 'node:fs';

// How long the program has to stop by itself.
const STOP_GRACE_MS = 20_000;

process.once('message', ({ command, args, scratchPaths }) => {
    const program = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'] });
    const finish = (code) => {
        for (const path of scratchPaths) rmSync(path, { recursive: true, force: true });
        process.exit(code);
    };
    const stop = () => {
        program.kill('SIGTERM');
        setTimeout(() => program.kill('SIGKILL'), STOP_GRACE_MS);
    };

    program.on('spawn', () => process.send({ pid: program.pid }, () => {}));
    program.on('exit', (code) => finish(code ?? 1));
    program.on('error', (error) => {
        console.error(error.message);
        finish(1);
    });
    process.on('disconnect', stop).on('SIGTERM', stop).on('SIGINT', stop);
    process.on('message', stop);
    if (!process.connected) stop();
});
