import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs a command as a person would in a terminal: in a process group of its own, with none of this
 * process's settings for Mayfly, and on a free port unless `env` names one.
 */
export function openTerminal([command, ...args], { cwd, env }) {
    const { PATH, HOME, TMPDIR, XDG_CACHE_HOME } = process.env;
    const child = spawn(command, args, {
        cwd,
        env: {
            PATH,
            HOME,
            TMPDIR,
            XDG_CACHE_HOME,
            npm_config_update_notifier: false,
            PORT: 0,
            ...env,
        },
        detached: true,
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    let output = '';
    let isRunning = true;
    const closed = once(child, 'close').then(([code]) => {
        isRunning = false;
        return { code, output };
    });
    const listening = new Promise((resolve) => {
        const read = (text) => {
            output += text;
            const port = /(?:running at|listening on) \S+:(\d+)\D/.exec(output)?.[1];
            if (port) resolve({ url: `http://127.0.0.1:${port}`, port });
        };
        child.stdout.on('data', read);
        child.stderr.on('data', read);
    });
    return {
        pid: child.pid,
        /** Resolves to `{code, output}` when the command and all that shares its output have ended. */
        closed,
        output: () => output,
        /** Resolves to `{url, port}` once the server has said where it is. */
        server: () =>
            Promise.race([listening, closed.then(() => Promise.reject(new Error(output)))]),
        pressCtrlC() {
            if (isRunning) process.kill(-child.pid, 'SIGINT');
            return closed;
        },
    };
}
