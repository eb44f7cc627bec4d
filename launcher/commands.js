// What an operator does to a deployment's database, with the same settings as `serve`.
import { existsSync } from 'node:fs';
import { Failure } from './failure.js';
import { runningMongodUrl, startMongod } from './mongod.js';
import { databaseDir, explainDatabaseError, importFromServer, loadSettings } from './server.js';

const PLANS = ['premium', 'free'];

async function openDatabase(settings) {
    const dataDir = databaseDir(settings);
    if (settings.mongodbUrl) return { url: settings.mongodbUrl };
    if (!existsSync(dataDir)) {
        throw new Failure(
            `There is no database in ${settings.dataDir}. Set DATA_DIR or MONGODB_URL.`,
        );
    }
    const url = await runningMongodUrl(dataDir);
    return url ? { url, isServed: true } : startMongod({ dataDir });
}

async function withServices(work) {
    const settings = await loadSettings('command');
    const database = await openDatabase(settings);
    try {
        const { openServices } = await importFromServer('main.js');
        const services = await openServices({ ...settings, mongodbUrl: database.url }).catch(
            explainDatabaseError,
        );
        const service = async (file, name) =>
            services.get((await importFromServer(`services/${file}`))[name]);
        await work(service, database).finally(() => services.close());
    } finally {
        await database.stop?.();
    }
}

export async function grant({ days }, email, plan) {
    if (!PLANS.includes(plan)) throw new Failure(`The plan must be ${PLANS.join(' or ')}.`);
    if (days !== undefined && (plan !== 'premium' || !/^[1-9]\d{0,4}$/.test(days))) {
        throw new Failure('--days goes with premium, and takes a whole number from 1 to 99999.');
    }
    await withServices(async (service) => {
        const accounts = await service('accounts.service.js', 'AccountsService');
        const billing = await service('billing.service.js', 'BillingService');
        const user = await accounts.findByEmail(email.trim().toLowerCase());
        if (!user) throw new Failure(`No account has the address ${email}.`);
        const { expiresAt } = await (plan === 'free'
            ? billing.revoke(user._id)
            : billing.grant(user._id, days ? Number(days) : null));
        console.log(
            `${user.email} is on the ${plan} plan${plan === 'premium' && expiresAt ? ` until ${expiresAt.toISOString()}` : ''}.`,
        );
    });
}

export async function restored() {
    await withServices(async (service, database) => {
        if (database.isServed) throw new Failure('Stop the server first.');
        const restore = await service('restore.service.js', 'RestoreService');
        const { messages, devices } = await restore.makeSafe();
        console.log(
            `Messages ended: ${messages}. Devices locked until they give a code: ${devices}. It is safe to serve.`,
        );
    });
}
