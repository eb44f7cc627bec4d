import { PLANS, TRIAL_DAYS } from '@mayfly/protocol/billing';
import { DAY_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { getModelToken } from '@nestjs/mongoose';

import { trials } from '../database/schemas/trial.js';
import { Store } from '../database/store.js';
import { SETTINGS } from '../settings.js';
import { AccountsService } from './accounts.service.js';
import { Clock, later } from './clock.js';
import { SecretService } from './secret.service.js';
import { TicketsService } from './support/tickets.service.js';

/** Each method that reads or changes a subscription gives `{plan, trialUsed, expiresAt}`. */
@Injectable()
@Dependencies(
    getModelToken(trials.name),
    AccountsService,
    TicketsService,
    SecretService,
    Clock,
    SETTINGS,
)
export class BillingService {
    constructor(model, accounts, tickets, secret, clock, settings) {
        this.trials = new Store(model);
        this.accounts = accounts;
        this.tickets = tickets;
        this.secret = secret;
        this.clock = clock;
        this.testBilling = settings.testBilling;
        accounts.addSignUpStep(async (email) => ({
            trialUsed: Boolean(await this.trials.get(this.#trialId(email))),
        }));
    }

    offer(user) {
        const { testBilling } = this;
        return { plans: testBilling ? PLANS : [], testBilling, ...this.#subscription(user) };
    }

    async startTrial({ _id, email }) {
        // The address is marked first, so no crash gives it a second trial. The account's own
        // write then decides between parallel calls, so no crash takes away the first.
        await this.trials.change(this.#trialId(email), (mark) => mark ?? {});
        return this.#change(_id, (user) => {
            if (user.trialUsed) {
                throw new Refusal('trial_used');
            }
            return { ...this.#extended(user, TRIAL_DAYS), trialUsed: true };
        });
    }

    purchase(user, planId) {
        if (!this.testBilling) {
            throw new Refusal('forbidden', 'Premium cannot be bought on this server.');
        }
        return this.grant(user._id, PLANS.find(({ id }) => id === planId).days);
    }

    /** The plan is kept with the account, so there is nothing to fetch from a store. */
    restore(user) {
        return this.#subscription(user);
    }

    /** Adds `days` of Premium to what is left. Null means no end. */
    grant(userId, days) {
        return this.#change(userId, (user) => this.#extended(user, days));
    }

    revoke(userId) {
        return this.#change(userId, (user) =>
            this.accounts.isPremium(user)
                ? { ...user, plan: 'free', expiresAt: this.clock.now() }
                : user,
        );
    }

    #extended(user, days) {
        const from = this.accounts.isPremium(user) ? user.expiresAt : this.clock.now();
        const expiresAt = from && days !== null ? later(from, days * DAY_MS) : null;
        return { ...user, plan: 'premium', expiresAt };
    }

    async #change(userId, edit) {
        const user = await this.accounts.change(userId, edit);
        await this.tickets.matchPlan(user);
        return this.#subscription(user);
    }

    #subscription(user) {
        const { plan, trialUsed, expiresAt } = this.accounts.view(user);
        return { plan, trialUsed, expiresAt };
    }

    #trialId(email) {
        return this.secret.hash('trial', email);
    }
}
