import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import helmet from 'helmet';

import { subscriberOf } from '../addresses.js';
import { TrafficService } from '../services/traffic.service.js';
import { refuseOutsider } from './local-only.js';
import { webApp } from './web-app.js';

// The largest attachment may take this long on a slow link, so long as it never falls silent.
const REQUEST_TIMEOUT_MS = 2 * HOUR_MS;
const SILENCE_TIMEOUT_MS = 2 * MINUTE_MS;
// Longer than common proxies keep an idle connection, so they never reuse one as it closes.
const KEEP_ALIVE_MS = 95 * SECOND_MS;

// A page may load nothing from, and send nothing to, any other host.
const CONTENT_POLICY = {
    defaultSrc: ["'none'"],
    // pdf.js decodes scanned pages with WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // React Native Web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
    connectSrc: ["'self'", 'blob:', 'data:'],
    imgSrc: ["'self'", 'blob:', 'data:'],
    fontSrc: ["'self'", 'blob:', 'data:'],
    mediaSrc: ["'self'", 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
};

const securityHeaders = ({ publicUrl }) =>
    helmet({
        contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
        strictTransportSecurity: publicUrl?.startsWith('https:')
            ? { includeSubDomains: false }
            : false,
        xFrameOptions: { action: 'deny' },
    });

const admission =
    (traffic, { mode }) =>
    (request, response, next) => {
        if (traffic.draining) {
            response.set('Connection', 'close');
            return next(new Refusal('unavailable'));
        }
        const end = traffic.begin();
        response.once('close', () => {
            const call = request.route ? `${request.method} ${request.route.path}` : 'other';
            end(call, response.writableFinished ? response.statusCode : 'cut');
        });
        next(refuseOutsider(request, mode));
    };

/** Makes `request.ip` the subscriber's address, since that is what every limit counts. */
const countBySubscriber = (express) => {
    const inherited = Object.getPrototypeOf(express.request);
    Object.defineProperty(express.request, 'ip', {
        get() {
            return subscriberOf(Reflect.get(inherited, 'ip', this));
        },
    });
};

/** Runs before the JSON parser and the routes. */
export const setUpHttp = (app, settings) => {
    Object.assign(app.getHttpServer(), {
        requestTimeout: REQUEST_TIMEOUT_MS,
        timeout: SILENCE_TIMEOUT_MS,
        keepAliveTimeout: KEEP_ALIVE_MS,
    });
    app.set('trust proxy', settings.trustProxy);
    // No reply of the API may be cached, so hashing each one for an ETag would be wasted.
    app.set('etag', false);
    countBySubscriber(app.getHttpAdapter().getInstance());

    app.use(securityHeaders(settings));
    app.use(admission(app.get(TrafficService), settings));
    app.use(webApp());
};
