import { once } from 'node:events';
import { accessSync, constants, mkdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { build } from './build.js';
import { Failure } from './failure.js';
import { startMongod } from './mongod.js';
import { databaseDir, explainDatabaseError, importFromServer, loadSettings } from './server.js';
import { describeDeployment, describeTrial } from './welcome.js';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const PARENT_CHECK_MS = 500;
// Shutdown lets calls finish for 10 seconds. Past this, something is stuck.
const STOP_TIMEOUT_MS = 25_000;

function explainListenError(error, { host, port }) {
    if (error.syscall !== 'listen' && error.syscall !== 'getaddrinfo') throw error;
    const causes = {
        EADDRINUSE: `Port ${port} is taken. Stop what is using it, or set PORT to another.`,
        EACCES: `You may not listen on port ${port}. Set PORT to one above 1023.`,
    };
    throw new Failure(
        causes[error.code] ?? `HOST is ${host}, which is no address of this machine.`,
    );
}

/** Finds a taken port now, not after a long build. */
async function checkPort(settings) {
    const probe = createServer().listen(settings.port, settings.host);
    await once(probe, 'listening').catch((error) => explainListenError(error, settings));
    await once(probe.close(), 'close');
}

function checkDataDir({ dataDir }) {
    try {
        mkdirSync(dataDir, { recursive: true, mode: 0o700 });
        accessSync(dataDir, constants.W_OK);
    } catch (error) {
        throw new Failure(`DATA_DIR cannot be written to: ${error.message}`);
    }
}

function stopRequested() {
    return new Promise((resolve) => {
        // The handlers stay, since npm repeats a Ctrl-C that the terminal has already delivered.
        for (const signal of STOP_SIGNALS) process.on(signal, () => resolve());
        // npm runs this through a shell, and some shells die of a signal without passing it on.
        const parent = process.ppid;
        if (process.env.npm_lifecycle_event) {
            setInterval(() => process.ppid !== parent && resolve(), PARENT_CHECK_MS).unref();
        }
    });
}

async function run(settings, { memory, describe }) {
    await checkPort(settings);
    if (!memory && !(settings.mongodbUrl && settings.s3)) checkDataDir(settings);
    await build();
    const mongod = settings.mongodbUrl
        ? null
        : await startMongod({ dataDir: memory ? null : databaseDir(settings) });
    try {
        const { startServer } = await importFromServer('main.js');
        const server = await startServer({
            ...settings,
            mongodbUrl: mongod?.url ?? settings.mongodbUrl,
        })
            .catch(explainDatabaseError)
            .catch((error) => explainListenError(error, settings));
        const endings = [stopRequested()];
        if (mongod)
            endings.push(
                mongod.exited.then(
                    () => new Failure(`mongod has stopped:\n${mongod.output().slice(-2000)}`),
                ),
            );
        console.log(describe({ ...settings, port: server.port }));

        const failure = await Promise.race(endings);
        setTimeout(() => process.exit(1), STOP_TIMEOUT_MS).unref();
        await server.close();
        if (failure) throw failure;
    } finally {
        await mongod?.stop();
    }
    console.log('Mayfly has stopped.');
    process.exit();
}

// npm keeps the flag in `npm start --lan` for itself, and passes it on only in the environment.
const keptByNpm = (flag) => process.env[`npm_config_${flag}`] === 'true';

export async function tryOut({ lan = keptByNpm('lan'), memory = keptByNpm('memory') }) {
    const settings = await loadSettings(lan ? 'lan' : 'trial');
    const throwaway = memory && { mongodbUrl: null, redisUrl: null, blobsInMemory: true };
    await run({ ...settings, ...throwaway }, { memory, describe: describeTrial });
}

export async function serve() {
    await run(await loadSettings('serve'), { describe: describeDeployment });
}
