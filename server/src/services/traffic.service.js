import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@mayfly/protocol/limits';
import { Dependencies, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';

import { MetricsService } from './metrics.service.js';

// How long calls under way get to finish at shutdown. A client repeats any that is cut off.
const DRAIN_MS = 10 * SECOND_MS;
const DRAIN_POLL_MS = 20;

/** Follows the HTTP requests and socket calls under way, to count them and to let them finish. */
@Injectable()
@Dependencies(MetricsService, HttpAdapterHost)
export class TrafficService {
    /** True once shutdown has begun. New calls are then refused as `unavailable`. */
    draining = false;
    #underWay = 0;

    constructor(metrics, adapterHost) {
        this.metrics = metrics;
        this.adapterHost = adapterHost;
    }

    /** Returns a function to call once, at the end, with the call's name and outcome. */
    begin() {
        const startedAt = performance.now();
        this.#underWay += 1;
        return (call, outcome) => {
            this.#underWay -= 1;
            this.metrics.record(call, outcome, (performance.now() - startedAt) / SECOND_MS);
        };
    }

    // Nest closes the sockets and then the database only after this.
    async beforeApplicationShutdown() {
        this.draining = true;
        const deadline = performance.now() + DRAIN_MS;
        while (this.#underWay && performance.now() < deadline) await sleep(DRAIN_POLL_MS);
        const server = this.adapterHost.httpAdapter?.getHttpServer();
        server?.on('connection', (socket) => socket.destroy()).closeAllConnections();
    }
}
