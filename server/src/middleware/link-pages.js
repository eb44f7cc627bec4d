import { readFileSync } from 'node:fs';

const FOLDER = new URL('../../../pages/dist/', import.meta.url);
const COMPOSE_PATH = /^\/l\/?$/;
// Any path, however damaged: the page says what is wrong with it. The server never reads it.
const OPEN_PATH = /^\/l\/./;

const loadPage = (name) => {
    const read = (ending) => readFileSync(new URL(name + ending, FOLDER));
    return {
        policy: read('.policy').toString(),
        encodings: { gzip: read('.html.gz'), identity: read('.html') },
    };
};

const pageAt = (path) => (COMPOSE_PATH.test(path) ? 'compose' : OPEN_PATH.test(path) && 'open');

/** Serves the pages that make and open a sealed link. Every link gets the same bytes. */
export const linkPages = () => {
    const pages = {};
    return (request, response, next) => {
        const name = ['GET', 'HEAD'].includes(request.method) && pageAt(request.path);
        if (!name) {
            return next();
        }
        const { policy, encodings } = (pages[name] ??= loadPage(name));
        const encoding = request.acceptsEncodings('gzip') || 'identity';
        response
            .set({
                'Content-Security-Policy': policy,
                'Cache-Control': 'no-store',
                'Referrer-Policy': 'no-referrer',
                'X-Robots-Tag': 'noindex, nofollow',
                ...(encoding === 'gzip' && { 'Content-Encoding': encoding }),
            })
            .vary('Accept-Encoding')
            .type('html')
            .send(encodings[encoding]);
    };
};
