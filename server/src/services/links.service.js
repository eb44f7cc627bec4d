import { randomUUID } from 'node:crypto';

import { HOUR_MS, MESSAGE_LIFETIME_MS } from '@mayfly/protocol/limits';
import { LINK_CLAIM_MS } from '@mayfly/protocol/links';
import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';
import { getModelToken } from '@nestjs/mongoose';

import { link as linkCollection } from '../database/schemas/link.js';
import { Store } from '../database/store.js';
import { logFailure } from '../logger.js';
import { BlobStore } from './blobs/blob-store.js';
import { Clock, later } from './clock.js';
import { RateLimiter } from './rate-limiter.js';
import { RestoreService } from './restore.service.js';
import { SecretService } from './secret.service.js';
import { Sweeper } from './sweeper.js';

const MAKING = { name: 'links made', limit: 60, windowMs: HOUR_MS };
// Links need no account, so this alone bounds how fast many addresses together can fill the disk.
const MAKING_IN_ALL = { name: 'links made in all', limit: 6000, windowMs: HOUR_MS, lease: 50 };
const OPENING = { name: 'links tried', limit: 1200, windowMs: HOUR_MS, lease: 10 };

const WRONG_KEY =
    "This link's key is wrong. Nothing was opened. Use the link exactly as it was sent.";

const blobKey = (id) => `links/${id}`;

/** Messages for people with no account: ciphertext that is handed to one claim, then destroyed. */
@Injectable()
@Dependencies(
    getModelToken(linkCollection.name),
    BlobStore,
    Clock,
    RateLimiter,
    RestoreService,
    SecretService,
    Sweeper,
)
export class LinksService {
    constructor(model, blobs, clock, limiter, restore, secret, sweeper) {
        this.links = new Store(model);
        this.blobs = blobs;
        this.clock = clock;
        this.limiter = limiter;
        this.secret = secret;
        sweeper.add('links', () => this.#sweep());
        // A backup holds links that have been opened since.
        restore.addStep(() => this.#forEach({}, (id) => this.#erase(id)));
    }

    async create({ ciphertext, proof }, address) {
        await this.limiter.spendByAddress(MAKING, address);
        await this.limiter.spend(MAKING_IN_ALL, 'everyone');
        const id = randomUUID();
        const createdAt = this.clock.now();
        // The record goes first, so that no crash leaves a blob that the sweep cannot find.
        await this.links.change(id, () => ({
            proofHash: this.secret.hash('link proof', proof),
            createdAt,
            dueAt: later(createdAt, MESSAGE_LIFETIME_MS),
        }));
        await this.blobs.put(blobKey(id), Buffer.from(ciphertext, 'base64'));
        return id;
    }

    /** Refuses as `open` would, and changes nothing. */
    async check(id, request, address) {
        await this.limiter.spendByAddress(OPENING, address);
        this.#admit(await this.links.get(id), request);
    }

    /** The ciphertext in base64, for the first claim that has the proof and for its repeats. */
    async open(id, request, address) {
        await this.check(id, request, address);
        // Read before claiming, so that an outage of the blob store burns nothing.
        const ciphertext = await this.blobs.read(blobKey(id));
        if (!ciphertext) {
            throw new Refusal('gone');
        }
        await this.links.change(id, (link) => {
            const claimHash = this.#admit(link, request);
            const openedAt = this.clock.now();
            return link.claimHash
                ? link
                : { ...link, claimHash, openedAt, dueAt: later(openedAt, LINK_CLAIM_MS) };
        });
        return ciphertext.toString('base64');
    }

    /** Safe to repeat. Only the claim that opened a link can destroy it. */
    async destroy(id, { claimId }, address) {
        await this.limiter.spendByAddress(OPENING, address);
        const { after } = await this.links.change(id, (link) => {
            if (link && link.claimHash !== this.#hashClaim(claimId)) {
                throw new Refusal('gone');
            }
            return link && { ...link, destroyed: true, dueAt: this.clock.now() };
        });
        if (after) {
            await this.#erase(id).catch((error) => logFailure('A link waits for the sweep', error));
        }
    }

    #hashClaim(claimId) {
        return this.secret.hash('link claim', claimId);
    }

    /** The claim's hash, if it may have the ciphertext. Keyed hashes can be compared in any time. */
    #admit(link, { proof, claimId }) {
        const claimHash = this.#hashClaim(claimId);
        const isLive = link && !link.destroyed && link.dueAt > this.clock.now();
        if (!isLive || (link.claimHash && link.claimHash !== claimHash)) {
            throw new Refusal('gone');
        }
        if (link.proofHash !== this.secret.hash('link proof', proof)) {
            throw new Refusal('forbidden', WRONG_KEY);
        }
        return claimHash;
    }

    async #erase(id) {
        await this.blobs.delete(blobKey(id));
        await this.links.change(id, () => null);
    }

    /** Ends a link that is still due: a claim made in its last moment has moved `dueAt`. */
    async #expire(id, now) {
        const { after } = await this.links.change(id, (link) =>
            link?.dueAt <= now ? { ...link, destroyed: true } : link,
        );
        if (after?.destroyed) {
            await this.#erase(id);
        }
    }

    #sweep() {
        const now = this.clock.now();
        return this.#forEach({ dueAt: { $lte: now } }, (id) => this.#expire(id, now));
    }

    #forEach(filter, work) {
        return this.links.inBatches(filter, { projection: { _id: 1 } }, (links) =>
            Promise.all(links.map(({ _id }) => work(_id))),
        );
    }
}
