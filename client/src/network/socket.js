import { SECOND_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { io } from 'socket.io-client';

import { offline } from '../messaging/failures.js';
import { acceptReply } from './http.js';

const ACK_TIMEOUT_MS = 20 * SECOND_MS;
const FIRST_RECONNECT_MS = 500;
const LONGEST_RECONNECT_MS = 15 * SECOND_MS;
const AFTER_REFUSAL_MS = 2 * SECOND_MS;

/** A socket that keeps reconnecting until it is closed. */
export const openSocket = ({ serverUrl, token, onUp, onDown, onHint, onRefusal }) => {
    const socket = io(serverUrl, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelay: FIRST_RECONNECT_MS,
        reconnectionDelayMax: LONGEST_RECONNECT_MS,
    });
    let closed = false;
    let retryTimer;

    const reconnect = () => {
        clearTimeout(retryTimer);
        if (!closed) {
            socket.disconnect().connect();
        }
    };

    // Socket.IO gives up when the server refuses or ends a connection. Only `unauthorized` is final.
    const retryIfAbandoned = (delayMs) => {
        if (!socket.active && !closed) {
            clearTimeout(retryTimer);
            retryTimer = setTimeout(reconnect, delayMs);
        }
    };

    socket.onAny(onHint);
    socket.on('connect', onUp);
    socket.on('disconnect', (reason) => {
        // A call that outlived its connection must not go out later, behind its caller's back.
        socket.sendBuffer = [];
        onDown();
        if (reason === 'io server disconnect') {
            retryIfAbandoned(Math.random() * FIRST_RECONNECT_MS);
        }
    });
    socket.on('connect_error', (error) => {
        onDown();
        retryIfAbandoned((1 + Math.random()) * AFTER_REFUSAL_MS);
        if (error.data?.ok === false) {
            onRefusal(Refusal.fromReply(error.data));
        }
    });

    const call = async (event, payload) => {
        if (!socket.connected) {
            throw offline();
        }
        const connectionId = socket.id;
        const reply = await socket
            .timeout(ACK_TIMEOUT_MS)
            .emitWithAck(event, payload)
            .catch(() => {
                // Silence on a connection that looks alive means that it is half open.
                if (socket.id === connectionId) {
                    reconnect();
                }
            });
        try {
            return acceptReply(reply);
        } catch (refusal) {
            onRefusal(refusal);
            throw refusal;
        }
    };

    const close = () => {
        closed = true;
        clearTimeout(retryTimer);
        socket.disconnect();
    };

    return { call, reconnect, close, isConnected: () => socket.connected };
};
