import { randomUUID } from 'node:crypto';

import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { isDuplicate } from '../database/outage.js';
import { SETTINGS } from '../settings.js';
import { Chores } from './chores.js';
import { Clock } from './clock.js';
import { Notifier } from './notifier.js';
import { RateLimiter } from './rate-limiter.js';
import { SHARED_CHANGES } from './rules/rate-limits.js';
import { ownDeviceView } from './rules/views.js';

const DEFAULT_THEME = 'default';

/** For an edit of the caller's own account, which may have been deleted since it was checked. */
export const requireAccount = (user) => {
    if (!user) {
        throw new Refusal('unauthorized');
    }
    return user;
};

@Injectable()
@Dependencies(Database, Clock, Chores, Notifier, RateLimiter, SETTINGS)
export class AccountsService {
    #signUpSteps = [];
    #deletionSteps = [];

    constructor(database, clock, chores, notifier, limiter, settings) {
        this.users = database.users;
        this.clock = clock;
        this.chores = chores;
        this.notifier = notifier;
        this.limiter = limiter;
        this.settings = settings;
        chores.define('account deleted', async ({ userId }) => {
            if (!(await this.users.get(userId))) {
                for (const step of this.#deletionSteps) {
                    await step(userId);
                }
            }
        });
    }

    /** `step(email)` gives fields for a new account. */
    addSignUpStep(step) {
        this.#signUpSteps.push(step);
    }

    /** `step(userId)` runs once the account is gone, and again from the sweep. */
    addDeletionStep(step) {
        this.#deletionSteps.push(step);
    }

    /** A plan ends by the clock alone. What it gave stays stored, for a renewal to bring back. */
    isPremium({ plan, expiresAt }) {
        return plan === 'premium' && (!expiresAt || expiresAt > this.clock.now());
    }

    isStaff({ email }) {
        return this.settings.staffEmails.includes(email);
    }

    view(user) {
        const isPremium = this.isPremium(user);
        return {
            id: user._id,
            email: user.email,
            displayName: user.displayName,
            createdAt: user.createdAt,
            plan: isPremium ? 'premium' : 'free',
            themeId: isPremium ? user.themeId : DEFAULT_THEME,
            trialUsed: user.trialUsed,
            expiresAt: user.expiresAt,
            staff: this.isStaff(user),
            devices: user.devices.map(ownDeviceView),
        };
    }

    /** In the order of `ids`, with null for a deleted account. */
    getMany(ids) {
        return this.users.getMany(ids);
    }

    findByEmail(email) {
        return this.users.collection.findOne({ email });
    }

    async findOrCreate(email) {
        return (await this.findByEmail(email)) ?? this.#create(email);
    }

    async #create(email) {
        const extras = await Promise.all(this.#signUpSteps.map((step) => step(email)));
        const user = {
            email,
            displayName: null,
            createdAt: this.clock.now(),
            plan: 'free',
            expiresAt: null,
            trialUsed: false,
            themeId: DEFAULT_THEME,
            blockedIds: [],
            devices: [],
            signIns: [],
        };
        try {
            return await this.users.insert(randomUUID(), Object.assign(user, ...extras));
        } catch (error) {
            if (isDuplicate(error)) {
                return this.findOrCreate(email);
            }
            throw error;
        }
    }

    /** Changes an account atomically and tells its devices. Resolves with the account. */
    async change(userId, edit) {
        const { before, after } = await this.chores.change(this.users, userId, (user, ...tools) =>
            edit(requireAccount(user), ...tools),
        );
        if (after !== before) {
            this.notifier.syncUsers([userId]);
        }
        return after;
    }

    async updateProfile({ userId }, changes) {
        await this.limiter.spend(SHARED_CHANGES, userId);
        const updated = await this.change(userId, (user, owe) => {
            const { displayName = user.displayName, themeId = user.themeId } = changes;
            if (changes.themeId && themeId !== DEFAULT_THEME && !this.isPremium(user)) {
                throw new Refusal('premium_required');
            }
            if (displayName !== user.displayName) {
                owe('name changed', { userId });
            }
            return { ...user, displayName, themeId };
        });
        return this.view(updated);
    }

    /** The one write that deletes the account also ends all of its tokens. */
    async delete({ userId }) {
        const { before } = await this.chores.change(this.users, userId, (user, owe) => {
            requireAccount(user).devices.forEach(({ id }) =>
                owe('device changed', { userId, deviceId: id }),
            );
            owe('account deleted', { userId });
            return null;
        });
        return this.view({ ...before, devices: [] });
    }
}
