import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const USER = 'mayfly';
const PASSWORD = 'p@ss/word';

/** A real SMTP server on loopback. It wants a password, and knows nobody at refused.example.com. */
export async function startMailServer() {
    const messages = [];
    const server = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onAuth: ({ username, password }, _session, done) =>
            username === USER && password === PASSWORD
                ? done(null, { user: USER })
                : done(new Error('Wrong password')),
        onRcptTo: ({ address }, _session, done) =>
            done(address.endsWith('@refused.example.com') ? new Error(`No ${address} here`) : null),
        onData: async (stream, { envelope }, done) => {
            const source = await text(stream);
            messages.push({
                from: envelope.mailFrom.address,
                to: envelope.rcptTo.map(({ address }) => address),
                source,
            });
            done();
        },
    });
    // A server under test that is killed resets its connection.
    server.on('error', () => {});
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return {
        url: `smtp://${USER}:${encodeURIComponent(PASSWORD)}@127.0.0.1:${server.server.address().port}`,
        messages,
        codeFor: (email) =>
            /Your code is (\d+)/.exec(messages.findLast(({ to }) => to.includes(email)).source)[1],
        stop: () => new Promise((resolve) => server.close(resolve)),
    };
}
