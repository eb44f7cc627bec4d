import { once } from 'node:events';
import { createServer } from 'node:http';

import { Dependencies, Injectable } from '@nestjs/common';

import { SETTINGS, SetupError } from '../settings.js';
import { HealthService } from './health.service.js';

const BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.5, 2.5, 10];

/**
 * Prometheus metrics, on a port of their own that is closed unless METRICS_PORT is set. A label is
 * always a word from this code, never one from a request.
 */
@Injectable()
@Dependencies(SETTINGS, HealthService)
export class MetricsService {
    #calls = null;
    #listener = null;
    #countSockets = () => 0;

    constructor(settings, health) {
        this.settings = settings;
        this.health = health;
    }

    record(call, outcome, seconds) {
        this.#calls?.observe({ call, outcome }, seconds);
    }

    watchSockets(countSockets) {
        this.#countSockets = countSockets;
    }

    async onModuleInit() {
        const { metricsHost, metricsPort, mode } = this.settings;
        if (metricsPort === null || mode === 'command') return;
        const registry = await this.#register();
        this.#listener = createServer(async (request, response) => {
            if (request.url !== '/metrics') return response.writeHead(404).end();
            const text = await registry.metrics();
            response.writeHead(200, { 'Content-Type': registry.contentType }).end(text);
        });
        await once(this.#listener.listen(metricsPort, metricsHost), 'listening').catch((error) => {
            throw new SetupError(`METRICS_PORT cannot be used: ${error.message}`);
        });
    }

    onApplicationShutdown() {
        this.#listener?.close().closeAllConnections();
    }

    async #register() {
        const { collectDefaultMetrics, Gauge, Histogram, register } = await import('prom-client');
        const gauge = (name, help, read) =>
            new Gauge({
                name,
                help,
                async collect() {
                    this.set(Number(await read()));
                },
            });
        collectDefaultMetrics();
        gauge('mayfly_sockets', 'Open sockets', () => this.#countSockets());
        gauge('mayfly_database_up', '1 if MongoDB answers', () => this.health.isDatabaseUp());
        this.#calls = new Histogram({
            name: 'mayfly_call_seconds',
            help: 'HTTP requests by route and status, and socket calls by name and refusal code',
            labelNames: ['call', 'outcome'],
            buckets: BUCKETS_SECONDS,
        });
        return register;
    }
}
