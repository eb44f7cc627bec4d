// Each parser turns a setting's text into its value, or throws the end of a sentence that begins
// with the setting's name. None repeats the text, which may hold a password.
import { isIP } from 'node:net';

import { z } from 'zod';

import { isLoopbackName } from './addresses.js';

const SWITCHES = { on: true, true: true, 1: true, off: false, false: false, 0: false };
const NAMED_NETWORKS = ['loopback', 'linklocal', 'uniquelocal'];

const demand = (condition, problem) => {
    if (!condition) throw new Error(problem);
};
const words = (text) =>
    text
        .toLowerCase()
        .split(/[\s,;]+/)
        .filter(Boolean);
const isEmail = (text) => z.email({ pattern: z.regexes.unicodeEmail }).safeParse(text).success;

export const port = (text) => {
    demand(/^\d+$/.test(text) && Number(text) <= 65535, 'must be a number from 0 to 65535');
    return Number(text);
};

export const hours = (text) => {
    demand(Number(text) > 0 && Number(text) <= 8760, 'must be a number of hours, up to 8760');
    return Number(text);
};

export const onOrOff = (text) => {
    demand(Object.hasOwn(SWITCHES, text.toLowerCase()), 'must be on or off');
    return SWITCHES[text.toLowerCase()];
};

export const oneOf = (choices) => (text) => {
    demand(choices.includes(text.toLowerCase()), `must be one of ${choices.join(', ')}`);
    return text.toLowerCase();
};

export const email = (text) => {
    demand(isEmail(text), 'must be one e-mail address');
    return text;
};

export const emails = (text) => {
    demand(words(text).every(isEmail), 'must be e-mail addresses, separated by commas');
    return words(text);
};

const parseUrl = (text, protocols, example) => {
    const url = URL.parse(text);
    demand(url?.hostname && protocols.includes(url.protocol), `must look like ${example}`);
    demand(!url.hash, 'has a #. In a password, write it as %23');
    return url;
};

export const mongodbUrl = (text) => {
    demand(
        /^mongodb(\+srv)?:\/\/[^/]+\/[^/?]+(\?|$)/.test(text),
        'must name a database, as in mongodb://db.example.com/mayfly',
    );
    return text;
};

export const redisUrl = (text) => parseUrl(text, ['redis:', 'rediss:'], 'redis://host:6379').href;

export const smtpUrl = (text) =>
    parseUrl(text, ['smtp:', 'smtps:'], 'smtps://user:password@mail.example.com').href;

export const publicUrl = (text) => {
    const url = parseUrl(text, ['https:', 'http:'], 'https://mayfly.example.com');
    demand(url.protocol === 'https:' || isLoopbackName(url.hostname), 'must start with https://');
    demand(
        url.href === `${url.origin}/`,
        'must be an origin, with nothing after the host and port',
    );
    return url.origin;
};

export const s3Url = (text) => {
    const example = 'https://KEY:SECRET@s3.example.com/bucket?region=eu-west-1';
    const url = parseUrl(
        text,
        ['https:', 'http:'],
        `${example}, with any / in SECRET written as %2F`,
    );
    const [bucket, ...folders] = url.pathname.split('/').filter(Boolean);
    demand(url.username && url.password && bucket, `must look like ${example}`);
    return {
        bucketUrl: `${url.origin}/${bucket}`,
        prefix: folders.map((folder) => `${folder}/`).join(''),
        accessKeyId: decodeURIComponent(url.username),
        secretAccessKey: decodeURIComponent(url.password),
        region: url.searchParams.get('region') ?? 'us-east-1',
    };
};

const isNetwork = (word) => {
    const [, address = '', bits = 1] = /^([^/]+)(?:\/(\d+))?$/.exec(word) ?? [];
    const maxBits = { 4: 32, 6: 128 }[isIP(address)];
    return NAMED_NETWORKS.includes(word) || (Number(bits) >= 1 && Number(bits) <= maxBits);
};

/** As Express takes it. Trusting everyone is not offered: any client could then name its address. */
export const proxies = (text) => {
    if (/^\d$/.test(text)) return Number(text);
    demand(
        words(text).every(isNetwork),
        `must be a number of proxies (0 to 9), or their addresses, subnets or ${NAMED_NETWORKS.join(', ')}`,
    );
    return words(text);
};
