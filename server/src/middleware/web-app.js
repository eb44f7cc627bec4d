import { existsSync, readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import staticFiles from 'express-static-gzip';

const WEB_APP_FOLDER = fileURLToPath(new URL('../../../client/dist', import.meta.url));
// Expo puts a digest of the content in the name of everything but the page and its icon.
const DIGEST_IN_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

const setHeaders = (response, path) =>
    response.set(
        'Cache-Control',
        DIGEST_IN_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );

/** Serves the built web app, from the copies that the build compressed. */
export const webApp = () => {
    const names = existsSync(WEB_APP_FOLDER) ? ['', ...readdirSync(WEB_APP_FOLDER)] : [];
    const firstSegments = new Set(names);
    const serve = staticFiles(WEB_APP_FOLDER, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: { setHeaders, redirect: false },
    });
    // A request for the API never waits on the disk.
    return (request, response, next) =>
        ['GET', 'HEAD'].includes(request.method) && firstSegments.has(request.path.split('/')[1])
            ? serve(request, response, next)
            : next();
};
