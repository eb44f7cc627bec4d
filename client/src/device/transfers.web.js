import { OCTET_STREAM } from '@mayfly/protocol/attachments';
import axios from 'axios';

const progressTo =
    (onProgress) =>
    ({ loaded, total }) =>
        onProgress(loaded, total);

/** Downloads arrive as a Blob, which a browser need not hold in the page's memory. */
export const createTransfers = (files, responseType = 'blob') => ({
    upload: async ({ url, headers, file, signal, onProgress }) => {
        const { data } = await axios.post(url, file.blob, {
            headers,
            signal,
            validateStatus: null,
            onUploadProgress: progressTo(onProgress),
        });
        return data;
    },

    download: async ({ url, headers, signal, onProgress }) => {
        const response = await axios.get(url, {
            headers,
            signal,
            validateStatus: null,
            responseType,
            onDownloadProgress: progressTo(onProgress),
        });
        const blob = new Blob([response.data]);
        return response.status === 200 && response.headers['content-type'] === OCTET_STREAM
            ? { ok: true, file: files.scratch.adopt(blob) }
            : JSON.parse(await blob.text());
    },
});
