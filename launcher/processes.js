import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Failure } from './failure.js';
import { ROOT } from './paths.cjs';

// How much of a program's output is kept to explain a failure, in characters.
const OUTPUT_TAIL_CHARS = 16_000;
const READY_POLL_MS = 50;
const READY_TIMEOUT_MS = 120_000;

function keepOutput(child, onOutput) {
    let tail = '';
    for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text) => {
            onOutput?.(tail + text);
            tail = (tail + text).slice(-OUTPUT_TAIL_CHARS);
        });
    }
    return () => tail.trim();
}

/** Runs a program to its end and gives its output, which is shown only if it fails. */
export async function run(command, args, options = {}) {
    const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
    const output = keepOutput(child);
    const [code] = await once(child, 'close');
    if (code !== 0) throw new Failure(`${[command, ...args].join(' ')} failed:\n${output()}`);
    return output();
}

/**
 * Starts a server program that ends when this process does, and waits until it prints `readyText`.
 * `explain(output)` words a failure to start. `scratchPaths` are deleted when the program ends.
 */
export async function startDaemon({ command, args, env, readyText, explain, scratchPaths = [] }) {
    const tether = fork(join(ROOT, 'launcher', 'tether.js'), {
        // In a process group of its own, so that Ctrl-C leaves the order of stopping to the parent.
        detached: true,
        windowsHide: true,
        env: { ...process.env, ...env },
        execArgv: [],
        stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    });
    let ready = false;
    const output = keepOutput(tether, (text) => (ready ||= text.includes(readyText)));
    let running = true;
    const exited = once(tether, 'close').then(() => void (running = false));
    const stop = () => {
        if (tether.connected) tether.send('stop', () => {});
        return exited;
    };

    tether.send({ command, args, scratchPaths });
    const started = await Promise.race([once(tether, 'message'), exited]);
    const deadline = Date.now() + READY_TIMEOUT_MS;
    while (running && Date.now() < deadline) {
        if (ready) return { pid: started[0].pid, stop, exited, output };
        await sleep(READY_POLL_MS);
    }
    await stop();
    throw new Failure(explain?.(output()) ?? `${command} did not start:\n${output()}`);
}

// The system may offer a port again before the program that was given it has taken it.
const portsGiven = new Set();

/** A loopback port that was free a moment ago, for programs that cannot pick their own. */
export async function freePort() {
    const probe = createServer().listen(0, '127.0.0.1');
    await once(probe, 'listening');
    const { port } = probe.address();
    await once(probe.close(), 'close');
    if (portsGiven.has(port)) return freePort();
    portsGiven.add(port);
    return port;
}

/** Whether something accepts connections at `{path}` or `{host, port}`. */
export async function isListening(address) {
    const socket = connect(address);
    try {
        await once(socket, 'connect');
        return true;
    } catch {
        return false;
    } finally {
        socket.destroy();
    }
}

/** This process's environment, for a tool that compiles: a larger young heap saves it a sixth of its time. */
export const compilerEnv = () => ({
    ...process.env,
    NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`,
});
