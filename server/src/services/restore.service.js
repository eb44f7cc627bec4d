import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { AccountsService } from './accounts.service.js';
import { KeysService } from './keys.service.js';
import { MessagesService } from './messages.service.js';
import { SignInService } from './sign-in.service.js';

/** Ends what a backup brings back, and lets each device that still belongs return. */
@Injectable()
@Dependencies(Database, AccountsService, KeysService, MessagesService, SignInService)
export class RestoreService {
    #steps = [];

    constructor(database, accounts, keys, messages, signIn) {
        this.database = database;
        this.accounts = accounts;
        this.keys = keys;
        this.messages = messages;
        this.signIn = signIn;
    }

    /** `step()` ends something else that a backup could bring back. */
    addStep(step) {
        this.#steps.push(step);
    }

    /**
     * A backup holds messages that have since been read or retracted, keys and codes that have been
     * used, and devices that have been removed. Nothing says which, so this ends or locks them all.
     * It is safe to repeat.
     */
    async makeSafe() {
        const { codes, keyRings, users } = this.database;
        await codes.collection.deleteMany({});
        await users.collection.updateMany(
            {},
            { $set: { 'devices.$[].locked': true, signIns: [] }, $inc: { revision: 1 } },
        );
        const messages = await this.messages.expireAll();
        let devices = 0;
        await keyRings.inBatches({}, { projection: { _id: 1 }, hint: '_id_' }, async (rings) => {
            devices += rings.length;
            await Promise.all(rings.map(({ _id }) => this.keys.empty(_id)));
        });
        for (const step of this.#steps) {
            await step();
        }
        return { messages, devices };
    }

    /** Takes the proof that a new device would give. A repeat after a lost reply needs no new code. */
    async unlock({ user, deviceId, isLocked }, { code }, address) {
        if (!isLocked) {
            return;
        }
        await this.signIn.useCode({ email: user.email, code }, address);
        await this.accounts.change(user._id, (stored) => ({
            ...stored,
            devices: stored.devices.map((device) =>
                device.id === deviceId ? { ...device, locked: undefined } : device,
            ),
        }));
    }
}
