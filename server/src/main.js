import 'reflect-metadata';

import { NestFactory } from '@nestjs/core';

import { AppModule } from './app.module.js';
import { logger } from './logger.js';
import { setUpHttp } from './middleware/http.js';
import { setUpSockets } from './middleware/sockets.js';

// Room for the largest JSON request, a sealed link. Attachments are streamed, not parsed.
const MAX_JSON_BYTES = 512 * 1024;

const createApp = async (settings, create, options) => {
    // A failure here is thrown to the caller; Nest would also log the driver's whole topology.
    logger.setLogLevels([]);
    const app = await create(AppModule.with(settings), { logger, abortOnError: false, ...options });
    logger.setLogLevels([settings.logLevel]);
    return app;
};

/** Starts listening. `app.get(SomeService)` reaches any service. */
export const startServer = async (settings) => {
    const app = await createApp(settings, NestFactory.create.bind(NestFactory), {
        bodyParser: false,
    });
    try {
        await setUpHttp(app, settings);
        app.useBodyParser('json', { limit: MAX_JSON_BYTES });
        await setUpSockets(app, settings);
        await app.listen(settings.port, settings.host);
    } catch (error) {
        await app.close();
        throw error;
    }
    return { app, port: app.getHttpServer().address().port, close: () => app.close() };
};

/** The services without a listener, for an operator's commands. Call `close` on the result. */
export const openServices = (settings) =>
    createApp(settings, NestFactory.createApplicationContext.bind(NestFactory));
