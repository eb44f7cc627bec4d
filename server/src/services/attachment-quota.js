import { quotaUsedUp } from '@mayfly/protocol/attachments';
import { ATTACHMENT_WINDOW_MS, FREE_ATTACHMENTS } from '@mayfly/protocol/limits';
import { Dependencies, Injectable } from '@nestjs/common';
import { getModelToken } from '@nestjs/mongoose';

import { attachmentQuotas } from '../database/schemas/attachment.js';
import { Store } from '../database/store.js';
import { AccountsService } from './accounts.service.js';
import { Clock } from './clock.js';
import { Notifier } from './notifier.js';
import { Sweeper } from './sweeper.js';
import { SyncService } from './sync.service.js';

/** The free plan's attachments. What is sent with premium is not counted. */
@Injectable()
@Dependencies(
    getModelToken(attachmentQuotas.name),
    AccountsService,
    Clock,
    Notifier,
    Sweeper,
    SyncService,
)
export class AttachmentQuota {
    constructor(model, accounts, clock, notifier, sweeper, sync) {
        this.quotas = new Store(model);
        this.accounts = accounts;
        this.clock = clock;
        this.notifier = notifier;
        sync.addField('attachmentsLeft', (user) => this.left(user));
        accounts.addDeletionStep((userId) => this.quotas.change(userId, () => null));
        sweeper.add('attachment quotas', () =>
            this.quotas.collection.deleteMany({ dueAt: { $lte: clock.now() } }),
        );
    }

    /** Null with premium. */
    async left(user) {
        if (this.accounts.isPremium(user)) {
            return null;
        }
        return FREE_ATTACHMENTS - this.#usesOf(await this.quotas.get(user._id)).length;
    }

    /** Safe to repeat with the same `chargeId`. */
    async take(user, chargeId) {
        if (this.accounts.isPremium(user)) {
            return;
        }
        await this.quotas.change(user._id, (quota) => {
            const uses = this.#usesOf(quota);
            if (uses.some((use) => use.chargeId === chargeId)) {
                return quota;
            }
            if (uses.length >= FREE_ATTACHMENTS) {
                throw quotaUsedUp();
            }
            const endsAt = this.clock.after(ATTACHMENT_WINDOW_MS);
            return { ...quota, uses: [...uses, { chargeId, endsAt }], dueAt: endsAt };
        });
    }

    /** What is left after an upload. The user's other devices hear of it too. */
    announce(user) {
        if (!this.accounts.isPremium(user)) {
            this.notifier.syncUsers([user._id]);
        }
        return this.left(user);
    }

    async refund(userId, chargeId) {
        const { before, after } = await this.quotas.change(userId, (quota) =>
            quota?.uses.some((use) => use.chargeId === chargeId)
                ? { ...quota, uses: quota.uses.filter((use) => use.chargeId !== chargeId) }
                : quota,
        );
        if (after !== before) {
            this.notifier.syncUsers([userId]);
        }
    }

    #usesOf(quota) {
        const now = this.clock.now();
        return (quota?.uses ?? []).filter(({ endsAt }) => endsAt > now);
    }
}
