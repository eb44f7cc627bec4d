import { createHash, randomBytes } from 'node:crypto';

import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { Clock } from './clock.js';

// A token starts with its account's id, so checking it is one read by id.
const TOKEN = /^([0-9a-f-]{36})\.[\w-]{43}$/;

const hashOf = (token) => createHash('sha256').update(token).digest('base64');

export const newToken = (userId) => {
    const token = `${userId}.${randomBytes(32).toString('base64url')}`;
    return { token, tokenHash: hashOf(token) };
};

/** The caller's device as `user` has it now. Refuses a caller that has been removed since. */
export const callingDevice = (user, { deviceId }) => {
    if (!deviceId) {
        throw new Refusal('forbidden', 'Register this device first.');
    }
    const device = user?.devices.find(({ id }) => id === deviceId);
    if (!device) {
        throw new Refusal('unauthorized');
    }
    return device;
};

@Injectable()
@Dependencies(Database, Clock)
export class SessionsService {
    constructor(database, clock) {
        this.users = database.users;
        this.clock = clock;
    }

    /** The caller that `token` stands for: `{userId, deviceId, user, tokenHash, isLocked}`. */
    async authenticate(token, { evenIfLocked = false } = {}) {
        const userId = typeof token === 'string' && TOKEN.exec(token)?.[1];
        if (!userId) {
            throw new Refusal('unauthorized');
        }
        const tokenHash = hashOf(token);
        const caller =
            this.#callerIn(await this.users.get(userId), tokenHash) ??
            // A client wipes itself on `unauthorized`, so that rests only on a journaled state.
            this.#callerIn((await this.users.change(userId, (user) => user)).after, tokenHash);
        if (!caller) {
            throw new Refusal('unauthorized');
        }
        if (caller.isLocked && !evenIfLocked) {
            throw new Refusal('device_locked');
        }
        return caller;
    }

    #callerIn(user, tokenHash) {
        const matches = (holder) => holder.tokenHash === tokenHash;
        const device = user?.devices.find(matches);
        const isKnown = device || user?.signIns.find(matches)?.expiresAt > this.clock.now();
        const { id: deviceId = null, locked: isLocked = false } = device ?? {};
        return isKnown ? { userId: user._id, deviceId, user, tokenHash, isLocked } : null;
    }
}
