import { IoAdapter } from '@nestjs/platform-socket.io';

import { MetricsService } from '../services/metrics.service.js';
import { TrafficService } from '../services/traffic.service.js';
import { refuseOutsider } from './local-only.js';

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
