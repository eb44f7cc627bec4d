import { CALLS } from '@mayfly/protocol/events';
import { Refusal } from '@mayfly/protocol/refusals';
import { IoAdapter } from '@nestjs/platform-socket.io';

import { MetricsService } from '../services/metrics.service.js';
import { TrafficService } from '../services/traffic.service.js';
import { refuseOutsider } from './local-only.js';

const CALL_NAMES = new Set(Object.values(CALLS));

/** Follows each call of a socket to its acknowledgement, or to the socket's end. */
const followCalls = (socket, traffic) => {
    const underWay = new Set();
    socket.on('disconnect', () => underWay.forEach((finish) => finish('cut')));
    socket.use((packet, next) => {
        const [name] = packet;
        const acknowledge = packet.at(-1);
        if (!CALL_NAMES.has(name) || typeof acknowledge !== 'function') return next();
        if (traffic.draining) return acknowledge(new Refusal('unavailable').toReply());

        const end = traffic.begin();
        const finish = (outcome) => underWay.delete(finish) && end(name, outcome);
        underWay.add(finish);
        packet[packet.length - 1] = (reply) => {
            acknowledge(reply);
            finish(reply.code ?? 'ok');
        };
        next();
    });
};

class GuardedAdapter extends IoAdapter {
    constructor(app, mode, redisHints) {
        super(app);
        this.traffic = app.get(TrafficService);
        this.metrics = app.get(MetricsService);
        this.mode = mode;
        this.redisHints = redisHints;
    }

    createIOServer(port, options) {
        const allowRequest = (request, answer) => {
            const refusal = refuseOutsider(request, this.mode);
            answer(refusal?.message, !refusal && !this.traffic.draining);
        };
        const io = super.createIOServer(port, { ...options, serveClient: false, allowRequest });
        this.redisHints?.attach(io);
        io.on('connection', (socket) => followCalls(socket, this.traffic));
        this.metrics.watchSockets(() => io.engine.clientsCount);
        return io;
    }

    async dispose() {
        this.redisHints?.close();
    }
}

export const setUpSockets = async (app, { mode, redisUrl }) => {
    const redisHints =
        redisUrl && (await (await import('./redis-hints.js')).connectRedisHints(redisUrl));
    app.useWebSocketAdapter(new GuardedAdapter(app, mode, redisHints));
};
