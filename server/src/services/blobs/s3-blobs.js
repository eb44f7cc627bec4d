import http from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream';

import { MINUTE_MS } from '@mayfly/protocol/limits';
import { AwsV4Signer } from 'aws4fetch';

// How long a request may stay silent. It outlasts the silence allowed to the uploading client.
const SILENCE_MS = 3 * MINUTE_MS;

class S3Error extends Error {
    constructor(method, status) {
        super(`S3 answered ${method} with status ${status}`);
        this.status = status;
    }
}

/** Blobs in an S3-compatible bucket. The only credentials that it ever uses are those given. */
export class S3Blobs {
    #bucketUrl;
    #prefix;
    #credentials;
    #signingKeys = new Map();

    constructor({ bucketUrl, prefix, ...credentials }) {
        this.#bucketUrl = bucketUrl;
        this.#prefix = prefix;
        this.#credentials = credentials;
    }

    /** Fails unless the bucket exists and the credentials are accepted. */
    async check() {
        await this.#discard(this.request('HEAD', '', { accept: [200] }));
    }

    async put(key, chunks, size) {
        const headers = { 'content-length': String(size), 'if-none-match': '*' };
        const options = { headers, chunks, accept: [200, 412] };
        return (await this.#discard(this.request('PUT', this.#path(key), options))) === 200;
    }

    async get(key) {
        const response = await this.request('GET', this.#path(key), { accept: [200, 404] });
        if (response.statusCode === 200) {
            return { stream: response, size: Number(response.headers['content-length']) };
        }
        response.resume();
        return null;
    }

    async delete(key) {
        await this.#discard(this.request('DELETE', this.#path(key), { accept: [200, 204, 404] }));
    }

    /** One signed request to the bucket. Resolves to the response if its status is in `accept`. */
    async request(method, path, { headers, chunks = [], accept }) {
        const signed = await new AwsV4Signer({
            ...this.#credentials,
            service: 's3',
            cache: this.#signingKeys,
            method,
            url: this.#bucketUrl + path,
            headers,
        }).sign();
        const response = await new Promise((resolve, reject) => {
            const options = {
                method,
                headers: Object.fromEntries(signed.headers),
                timeout: SILENCE_MS,
            };
            const request = (signed.url.protocol === 'https:' ? https : http).request(
                signed.url,
                options,
                resolve,
            );
            request.on('timeout', () => request.destroy(new Error('S3 did not answer in time')));
            request.on('error', reject);
            pipeline(chunks, request, (error) => error && reject(error));
        });
        if (accept.includes(response.statusCode)) return response;
        response.destroy();
        throw new S3Error(method, response.statusCode);
    }

    #path(key) {
        return `/${this.#prefix}${key}`;
    }

    async #discard(responding) {
        return (await responding).resume().statusCode;
    }
}
