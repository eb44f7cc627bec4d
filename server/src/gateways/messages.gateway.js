import { CALLS } from '@mayfly/protocol/events';
import { parse } from '@mayfly/protocol/fields';
import { MAX_SOCKET_MESSAGE_BYTES, SECOND_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import * as requests from '@mayfly/protocol/requests';
import { Dependencies } from '@nestjs/common';
import { WebSocketGateway } from '@nestjs/websockets';

import { accepted, toRefusal } from '../middleware/replies.js';
import { MessagesService } from '../services/messages.service.js';
import { Notifier } from '../services/notifier.js';
import { SendingService } from '../services/sending.service.js';
import { callingDevice, SessionsService } from '../services/sessions.service.js';
import { TrafficService } from '../services/traffic.service.js';

// Keeps one socket from queueing work without end.
const MAX_CALLS_IN_FLIGHT = 1000;

/**
 * Calls are dispatched from one listener rather than by `@SubscribeMessage`, which costs every
 * idle socket a chain of observables for each event.
 */
@WebSocketGateway({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
})
@Dependencies(MessagesService, Notifier, SendingService, SessionsService, TrafficService)
export class MessagesGateway {
    constructor(messages, notifier, sending, sessions, traffic) {
        this.traffic = traffic;
        this.notifier = notifier;
        this.sessions = sessions;
        this.calls = new Map([
            [CALLS.takeKeys, [requests.takeKeys, sending.takeKeys.bind(sending)]],
            [CALLS.send, [requests.sendMessage, sending.send.bind(sending)]],
            [CALLS.read, [requests.readMessage, messages.read.bind(messages)]],
            [CALLS.destroy, [requests.aboutMessage, messages.destroy.bind(messages)]],
            [CALLS.retract, [requests.aboutMessage, messages.retract.bind(messages)]],
            [CALLS.screenshot, [requests.aboutMessage, messages.noteScreenshot.bind(messages)]],
        ]);
    }

    afterInit(io) {
        this.notifier.attach(io);
        io.use((socket, next) =>
            this.#admit(socket).then(
                () => next(),
                (error) => {
                    const data = toRefusal(error).toReply();
                    next(Object.assign(new Error(data.message), { data }));
                },
            ),
        );
    }

    handleConnection(socket) {
        const { caller } = socket.data;
        this.notifier.enrol(socket, caller);
        socket.onAny((event, ...args) => this.#answer(socket.data, event, args));
        // A device removed during its handshake was in no room to be disconnected from.
        this.#admit(socket).catch(() => socket.conn.close());
    }

    async #admit(socket) {
        const { userId, deviceId, user } = await this.sessions.authenticate(
            socket.handshake.auth.token,
        );
        callingDevice(user, { deviceId });
        socket.data.caller ??= { userId, deviceId };
        socket.data.inFlight ??= 0;
    }

    async #answer(state, event, args) {
        const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : null;
        const end = this.traffic.begin();
        let reply;
        state.inFlight += 1;
        try {
            if (this.traffic.draining) {
                throw new Refusal('unavailable');
            }
            if (state.inFlight > MAX_CALLS_IN_FLIGHT) {
                throw new Refusal('rate_limited', undefined, { retryAfterMs: SECOND_MS });
            }
            if (!this.calls.has(event)) {
                throw new Refusal('not_found', 'There is no such call.');
            }
            const [shape, handle] = this.calls.get(event);
            reply = accepted(await handle(state.caller, parse(shape, args[0])));
        } catch (error) {
            reply = toRefusal(error).toReply();
        }
        state.inFlight -= 1;
        acknowledge?.(reply);
        end(this.calls.has(event) ? event : 'other', reply.code ?? 'ok');
    }
}
