import { OCTET_STREAM } from '@mayfly/protocol/attachments';
import { MINUTE_MS } from '@mayfly/protocol/limits';
import axios from 'axios';

// A transfer may take as long as it needs, but not stand still for this long.
const STALL_MS = MINUTE_MS;

const pathOf = (id) => `/attachments/${encodeURIComponent(id)}`;

/**
 * Has the platform carry the bytes, file to file, in place of axios's own adapter. `carry` resolves
 * to the reply, so tokens and refusals are handled as for any other request.
 */
const carriedBy = (carry, { file, signal, onProgress }) => ({
    adapter: async (config) => {
        const transfer = new AbortController();
        const abort = () => transfer.abort();
        let stall = setTimeout(abort, STALL_MS);
        signal.addEventListener('abort', abort);
        if (signal.aborted) {
            abort();
        }
        try {
            const data = await carry({
                url: axios.getUri(config),
                headers: {
                    Authorization: config.headers.get('Authorization'),
                    ...(file && { 'Content-Type': OCTET_STREAM }),
                },
                file,
                signal: transfer.signal,
                onProgress: (done, total) => {
                    if (!transfer.signal.aborted) {
                        clearTimeout(stall);
                        stall = setTimeout(abort, STALL_MS);
                        onProgress(total > 0 ? done / total : 0);
                    }
                },
            });
            return { data };
        } finally {
            // Progress can be reported late.
            abort();
            clearTimeout(stall);
            signal.removeEventListener('abort', abort);
        }
    },
});

export const createAttachmentsApi = (request) => ({
    uploadAttachment: (params, { transfers, ...options }) =>
        request('POST', '/attachments', { params, ...carriedBy(transfers.upload, options) }),
    downloadAttachment: (id, { transfers, ...options }) =>
        request('GET', pathOf(id), carriedBy(transfers.download, options)),
    deleteAttachment: (id) => request('DELETE', pathOf(id)),
});
