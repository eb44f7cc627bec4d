import { HINTS } from '@mayfly/protocol/events';
import { SECOND_MS } from '@mayfly/protocol/limits';
import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';

import { logger } from '../logger.js';
import { SetupError } from '../settings.js';

const RECONNECT_MS = SECOND_MS / 2;
// Lets the other processes subscribe again first, and gathers several gaps into one catch-up.
const CATCH_UP_DELAY_MS = 2 * RECONNECT_MS;
// How fast a process tells its sockets to sync after a gap, so that they do not all come at once.
const CATCH_UPS_PER_SECOND = 500;
const HINTS_LOST = 'hints-lost';

const connect = async (url, options) => {
    const redis = new Redis(url, { retryStrategy: () => RECONNECT_MS, ...options });
    let isDown = false;
    redis.on('ready', () => (isDown = false));
    redis.on('error', (error) => {
        if (!isDown) logger.error(`Hints cannot cross between processes: Redis: ${error.message}`);
        isDown = true;
    });
    const error = await new Promise((resolve) =>
        redis.once('ready', resolve).once('error', resolve),
    );
    // Redis itself said no. Any other failure is an outage, and messages do not wait for Redis.
    if (error?.name === 'ReplyError') {
        redis.disconnect();
        throw new SetupError(`REDIS_URL: ${error.message}`);
    }
    return redis;
};

/**
 * Carries hints between processes. Redis stores none of them, so those sent while it is out of
 * reach are lost; afterwards every socket is told to sync, which finds whatever they were about.
 */
export const connectRedisHints = async (url) => {
    const publisher = await connect(url, { enableOfflineQueue: false, maxRetriesPerRequest: 0 });
    const subscriber = await connect(url, { maxRetriesPerRequest: null });
    let catchUpTimer = null;

    const catchUp = (io) => {
        clearTimeout(catchUpTimer);
        const waiting = [...io.sockets.sockets.values()];
        const tellSome = () => {
            waiting
                .splice(-CATCH_UPS_PER_SECOND)
                .forEach((socket) => socket.emit(HINTS.syncNeeded));
            if (waiting.length) catchUpTimer = setTimeout(tellSome, SECOND_MS).unref();
        };
        catchUpTimer = setTimeout(tellSome, CATCH_UP_DELAY_MS).unref();
    };

    // The adapter does not await its commands, so a rejected one would end the process.
    const neverRejecting = (redis, commands) => {
        for (const name of commands) {
            const command = redis[name].bind(redis);
            redis[name] = (...args) => command(...args).catch(() => {});
        }
        return redis;
    };

    return {
        attach(io) {
            io.adapter(
                createAdapter(
                    neverRejecting(publisher, ['publish']),
                    neverRejecting(subscriber, [
                        'subscribe',
                        'psubscribe',
                        'unsubscribe',
                        'punsubscribe',
                    ]),
                    { key: 'mayfly' },
                ),
            );
            io.on(HINTS_LOST, () => catchUp(io));
            subscriber.on('ready', () => catchUp(io));
            publisher.on('ready', () => io.serverSideEmit(HINTS_LOST));
        },
        close() {
            clearTimeout(catchUpTimer);
            publisher.disconnect();
            subscriber.disconnect();
        },
    };
};
