import { isOutage } from './outage.js';

test.each(['EPIPE', 'ECONNRESET'])('a bare %s from the socket is an outage', (code) => {
    expect(isOutage(Object.assign(new Error(`write ${code}`), { code }))).toBe(true);
});

test("a fault in the server's own code is not", () => {
    expect(isOutage(new TypeError('Not a function'))).toBe(false);
});
