import { failure } from '../messaging/failures.js';
import { createApi } from './api.js';
import { createRequester } from './http.js';
import { openSocket } from './socket.js';

/** The server at `serverUrl`, as `createMessenger` takes it. */
export const createNetwork = ({ serverUrl }) => ({
    serverUrl,
    createApi: (options) => createApi(createRequester({ serverUrl, ...options })),
    openSocket: (options) => openSocket({ serverUrl, ...options }),
});

/** For an address that was just typed, where a mistake would otherwise pass for being offline. */
export const requireServerAt = async (serverUrl) => {
    const api = createApi(
        createRequester({ serverUrl, getToken: () => null, onRefusal: () => {} }),
    );
    await api.health().catch((refusal) => {
        throw refusal.code === 'offline' ? failure('no_server') : refusal;
    });
};
