// The two ways to keep other local users out of a private mongod. Each gives mongod's arguments,
// its address and its URL, which stay the same when mongod restarts on the same folder.
import { createHash, randomBytes } from 'node:crypto';
import { existsSync, lstatSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Failure } from './failure.js';
import { mongoClient } from './mongo-client.js';
import { freePort } from './processes.js';

// macOS allows a socket's path 104 bytes, with the terminator.
const MAX_SOCKET_PATH_BYTES = 103;
const SOCKET_NAME = 'mongod.sock';
const DATABASE = 'mayfly';
const USER_EXISTS_CODES = [13, 51003];

function shortPrivateDir(dataDir) {
    const digest = createHash('sha256').update(dataDir).digest('hex').slice(0, 24);
    const dir = `/tmp/mayfly-${digest}`;
    mkdirSync(dir, { recursive: true, mode: 0o700 });
    // The name can be guessed, so another user could have made the folder first.
    const found = lstatSync(dir);
    if (!found.isDirectory() || found.uid !== process.getuid() || found.mode & 0o077) {
        throw new Failure(`${dir} is not private to you. Remove it, or use a shorter DATA_DIR.`);
    }
    return dir;
}

/** A Unix socket in a folder that only this user can enter, and no TCP port at all. */
export function socketAccess(dataDir) {
    const nearby = join(dataDir, SOCKET_NAME);
    // mongod splits its addresses at commas, and the driver mangles other punctuation.
    const usable = Buffer.byteLength(nearby) <= MAX_SOCKET_PATH_BYTES && /^[\w/.-]+$/.test(nearby);
    const path = usable ? nearby : join(shortPrivateDir(dataDir), SOCKET_NAME);
    return {
        args: ['--bind_ip', path, '--nounixsocket'],
        address: { path },
        url: `mongodb://${encodeURIComponent(path)}/${DATABASE}`,
    };
}

/** A loopback port with a random password, for Windows, where mongod has no Unix socket. */
export async function passwordAccess(dataDir) {
    const file = join(dataDir, 'access.json');
    if (!existsSync(file)) {
        const made = { port: await freePort(), password: randomBytes(24).toString('hex') };
        writeFileSync(file, JSON.stringify(made), { mode: 0o600 });
    }
    const { port, password } = JSON.parse(readFileSync(file, 'utf8'));

    // Until it has a user, mongod lets a loopback client create one.
    async function prepare() {
        const client = await mongoClient(`mongodb://127.0.0.1:${port}`);
        try {
            await client
                .db('admin')
                .command({ createUser: DATABASE, pwd: password, roles: ['root'] });
        } catch (error) {
            if (!USER_EXISTS_CODES.includes(error.code)) throw error;
        } finally {
            await client.close();
        }
    }

    return {
        args: ['--bind_ip', '127.0.0.1', '--port', String(port), '--auth'],
        address: { host: '127.0.0.1', port },
        url: `mongodb://${DATABASE}:${password}@127.0.0.1:${port}/${DATABASE}?authSource=admin`,
        prepare,
    };
}
