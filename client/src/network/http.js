import { SECOND_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import axios from 'axios';

import { offline } from '../messaging/failures.js';

const TIMEOUT_MS = 20 * SECOND_MS;

/** The reply if it says ok. A proxy's or captive portal's page counts as being offline. */
export const acceptReply = (reply) => {
    if (reply?.ok === true) {
        return reply;
    }
    throw reply?.ok === false ? Refusal.fromReply(reply) : offline();
};

/** Gives `request(method, path, axiosOptions)`, which resolves to the reply or throws a Refusal. */
export const createRequester = ({ serverUrl, getToken, onRefusal }) => {
    const client = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS, validateStatus: null });
    return async (method, url, options = {}) => {
        const token = getToken();
        const headers = { ...options.headers, ...(token && { Authorization: `Bearer ${token}` }) };
        // axios's own errors carry the request, and with it the token, so none leaves here.
        const response = await client
            .request({ ...options, method, url, headers })
            .catch(() => null);
        try {
            return acceptReply(response?.data);
        } catch (refusal) {
            onRefusal(refusal);
            throw refusal;
        }
    };
};
