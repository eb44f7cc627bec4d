const { fork } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const path = require('node:path');

// Loading the server costs more than most specs do, so a process that has closed one starts the next.
const idle = [];

const ignore = () => {};
const exited = () => new Error('The server has exited.');

/** A child process that runs one server at a time, through the commands of server-entry.js. */
class ServerProcess {
    #child;
    #closed;
    #onOutput;
    #waiting = new Map();

    constructor() {
        const { PATH, HOME, TMPDIR } = process.env;
        this.#child = fork(path.join(__dirname, 'server-entry.js'), {
            env: { PATH, HOME, TMPDIR },
            execArgv: ['--expose-gc'],
            silent: true,
        });
        for (const stream of [this.#child.stdout, this.#child.stderr]) {
            stream.on('data', (chunk) => this.#onOutput(chunk));
        }
        this.#closed = once(this.#child, 'close');
        this.#child.on('close', () => this.#waiting.forEach(({ reject }) => reject(exited())));
        this.#child.on('message', ({ id, result }) => {
            this.#waiting.get(id).resolve(result);
            this.#waiting.delete(id);
        });
        this.pid = this.#child.pid;
    }

    static take(onOutput) {
        const taken = idle.pop() ?? new ServerProcess();
        taken.#onOutput = onOutput;
        taken.#handles().forEach((handle) => handle.ref());
        return taken;
    }

    ask(command, argument) {
        const id = randomUUID();
        return new Promise((resolve, reject) => {
            this.#waiting.set(id, { resolve, reject });
            this.#child.send({ id, command, argument }, (error) => error && reject(exited()));
        });
    }

    async kill(signal) {
        this.#child.kill(signal);
        await this.#closed;
    }

    /** Closes its server. It then waits for the next `take`, and ends when this process does. */
    async release() {
        await this.ask('close');
        this.#handles().forEach((handle) => handle.unref());
        this.#onOutput = ignore;
        idle.push(this);
    }

    #handles() {
        const { channel, stdin, stdout, stderr } = this.#child;
        return [this.#child, channel, stdin, stdout, stderr];
    }
}

module.exports = { ServerProcess };
