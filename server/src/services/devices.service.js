import { randomUUID } from 'node:crypto';

import { MAX_DEVICES, MINUTE_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { AccountsService } from './accounts.service.js';
import { Chores } from './chores.js';
import { Clock } from './clock.js';
import { ConversationsService } from './conversations.service.js';
import { KeysService } from './keys.service.js';
import { MessagesService } from './messages.service.js';
import { Notifier } from './notifier.js';
import { ownDeviceView } from './rules/views.js';

const LAST_SEEN_PRECISION_MS = MINUTE_MS;

const withDevice = (user, device, changes) => ({
    ...user,
    devices: user.devices.map((each) => (each === device ? { ...device, ...changes } : each)),
});

@Injectable()
@Dependencies(
    Database,
    AccountsService,
    Chores,
    Clock,
    ConversationsService,
    KeysService,
    MessagesService,
    Notifier,
)
export class DevicesService {
    constructor(database, accounts, chores, clock, conversations, keys, messages, notifier) {
        this.users = database.users;
        this.accounts = accounts;
        this.clock = clock;
        this.conversations = conversations;
        this.keys = keys;
        this.messages = messages;
        this.notifier = notifier;
        chores.define('device changed', (subject) => this.#settle(subject));
    }

    async register({ userId, tokenHash }, { spareKey, ...fields }) {
        const hasToken = (holder) => holder.tokenHash === tokenHash;
        const id = randomUUID();
        const updated = await this.accounts.change(userId, (user, owe, alongside) => {
            const known = user.devices.find(hasToken);
            if (known) {
                return this.#update(user, known, fields, owe);
            }
            if (!user.signIns.some(hasToken)) {
                throw new Refusal('unauthorized');
            }
            if (user.devices.length >= MAX_DEVICES) {
                throw new Refusal('too_many_devices');
            }
            owe('device changed', { userId, deviceId: id });
            alongside(this.keys.createRing(id, spareKey));
            const now = this.clock.now();
            return {
                ...user,
                signIns: user.signIns.filter((signIn) => !hasToken(signIn)),
                devices: [
                    ...user.devices,
                    { id, tokenHash, ...fields, createdAt: now, lastSeen: now },
                ],
            };
        });
        return ownDeviceView(updated.devices.find(hasToken));
    }

    #update(user, device, { publicKey, appVersion, supportsShield }, owe) {
        if (publicKey !== device.publicKey) {
            throw new Refusal('conflict', 'This sign-in belongs to a device with another key.');
        }
        if (supportsShield !== device.supportsShield) {
            owe('device changed', { userId: user._id, deviceId: device.id });
        } else if (appVersion === device.appVersion) {
            return user;
        }
        return withDevice(user, device, { appVersion, supportsShield });
    }

    async remove({ userId }, deviceId) {
        await this.accounts.change(userId, (user, owe) => {
            if (!user.devices.some(({ id }) => id === deviceId)) {
                throw new Refusal('not_found');
            }
            owe('device changed', { userId, deviceId });
            return { ...user, devices: user.devices.filter(({ id }) => id !== deviceId) };
        });
    }

    /** Like any change, it resolves only once all that was read before it is journaled. */
    noteSeen({ userId, deviceId }) {
        return this.users.change(userId, (user) => {
            const device = user?.devices.find(({ id }) => id === deviceId);
            return device?.lastSeen <= this.clock.after(-LAST_SEEN_PRECISION_MS)
                ? withDevice(user, device, { lastSeen: this.clock.now() })
                : user;
        });
    }

    /** Also clears the ring of a registration that was cut off before it reached the account. */
    async #settle({ userId, deviceId }) {
        const user = await this.users.get(userId);
        const isGone = !user?.devices.some(({ id }) => id === deviceId);
        if (isGone) {
            this.notifier.disconnect([deviceId]);
        }
        // Before the envelopes are looked for: it is how a send in flight learns of the removal.
        await this.conversations.announce(userId);
        if (isGone) {
            await Promise.all([
                this.keys.deleteRing(deviceId),
                this.messages.reconcileHeldBy([deviceId]),
            ]);
        }
    }
}
