import { offline } from '../client/src/messaging/failures.js';
import { createNetwork } from '../client/src/network/network.js';

const passThrough = (_call, proceed) => proceed();

/**
 * A client's real network, with a place to stand in the middle. It can play a bad connection, or a
 * server that lies.
 *
 * `line.intercept = ({name, args}, proceed) => reply` sees each API function and socket call by
 * name. `line.hint(event, payload)` speaks as the server; `line.hears(event, payload)` may return
 * false to lose a real hint.
 */
export const createLine = (serverUrl) => {
    const real = createNetwork({ serverUrl });
    let isOffline = false;
    let socket = null;
    let listeners = null;

    const connect = () => {
        socket = real.openSocket({
            ...listeners,
            onHint: (event, payload) =>
                line.hears(event, payload) && listeners?.onHint(event, payload),
        });
    };

    const through =
        (name, send) =>
        async (...args) => {
            if (isOffline) {
                throw offline();
            }
            return line.intercept({ name, args }, (...changed) =>
                send(...(changed.length ? changed : args)),
            );
        };

    const line = {
        intercept: passThrough,
        hears: () => true,
        hint: (event, payload) => listeners.onHint(event, payload),
        cut: () => socket?.reconnect(),

        setOffline: (value) => {
            isOffline = value;
            socket?.close();
            socket = null;
            if (listeners) {
                (value ? listeners.onDown : connect)();
            }
        },

        /** Intercepts only the next call of this name, and resolves when it has been dealt with. */
        once: (name, handle) =>
            new Promise((resolve) => {
                const before = line.intercept;
                line.intercept = async (call, proceed) => {
                    if (call.name !== name) {
                        return before(call, proceed);
                    }
                    line.intercept = before;
                    try {
                        return await handle(proceed, ...call.args);
                    } finally {
                        resolve();
                    }
                };
            }),

        /** The server acts on the next such call, but the connection drops before its reply. */
        dropReply: (name) =>
            line.once(name, async (proceed) => {
                await proceed();
                line.cut();
                throw offline();
            }),

        network: {
            ...real,
            createApi: (options) =>
                Object.fromEntries(
                    Object.entries(real.createApi(options)).map(([name, send]) => [
                        name,
                        through(name, send),
                    ]),
                ),
            openSocket: (given) => {
                listeners = given;
                (isOffline ? given.onDown : connect)();
                const isCurrent = () => listeners === given;
                return {
                    call: (event, payload) =>
                        through(event, (sent) =>
                            isCurrent() && socket
                                ? socket.call(event, sent)
                                : Promise.reject(offline()),
                        )(payload),
                    isConnected: () => isCurrent() && Boolean(socket?.isConnected()),
                    reconnect: line.cut,
                    close: () => {
                        socket?.close();
                        socket = null;
                        listeners = null;
                    },
                };
            },
        },
    };
    return line;
};
