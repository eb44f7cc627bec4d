import { OCTET_STREAM } from '@mayfly/protocol/attachments';
import axios from 'axios';

const progressTo =
    (onProgress) =>
    ({ loaded, total }) =>
        onProgress(loaded, total);

export const createTransfers = (files) => ({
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
            adapter: ['xhr', 'fetch'],
            responseType: 'blob',
            onDownloadProgress: progressTo(onProgress),
        });
        return response.status === 200 && response.headers['content-type'] === OCTET_STREAM
            ? { ok: true, file: files.scratch.adopt(response.data) }
            : JSON.parse(await response.data.text());
    },
});
