import { IoAdapter } from '@nestjs/platform-socket.io';

/** The gateway's own options reach `createIOServer`; keep them when adding more. */
export const setUpSockets = (app, _settings) => {
    app.useWebSocketAdapter(new IoAdapter(app));
};
