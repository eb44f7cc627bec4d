import { createApi } from './api.js';
import { createRequester } from './http.js';
import { openSocket } from './socket.js';

/** The server at `serverUrl`, as `createMessenger` takes it. */
export const createNetwork = ({ serverUrl }) => ({
    serverUrl,
    createApi: (options) => createApi(createRequester({ serverUrl, ...options })),
    openSocket: (options) => openSocket({ serverUrl, ...options }),
});
