import fc from 'fast-check';

import { subscriberOf } from './addresses.js';
import { readSettings, SetupError } from './settings.js';

const SERVE = {
    MODE: 'serve',
    PUBLIC_URL: 'https://mayfly.example.com',
    SMTP_URL: 'smtps://mail.example.com',
};

test('a trial stays on loopback whatever HOST says', () => {
    expect(readSettings({ HOST: '0.0.0.0' })).toMatchObject({
        host: '127.0.0.1',
        port: 4400,
        fixedCode: '000000',
        testBilling: true,
    });
});

test('a deployment is safe by default, and its limits cannot be turned off', () => {
    expect(readSettings({ ...SERVE, LIMIT_BY_ADDRESS: 'off' })).toMatchObject({
        host: '127.0.0.1',
        fixedCode: null,
        testBilling: false,
        limitByAddress: true,
        metricsPort: null,
        trustProxy: ['loopback'],
    });
});

test('a deployment names everything that is missing at once', () => {
    expect(() => readSettings({ MODE: 'serve', SMTP_URL: ' ', PORT: 'http' })).toThrow(
        /PORT must.*PUBLIC_URL is not set.*SMTP_URL is not set/s,
    );
});

test('values are taken as people type them', () => {
    const settings = readSettings({
        ...SERVE,
        PUBLIC_URL: ' https://Mayfly.example.com/\r',
        STAFF_EMAILS: 'One@example.com, two@example.com,',
        TEST_BILLING: 'ON',
        TRUST_PROXY: '10.0.0.0/8, loopback',
        REDIS_URL: '',
        S3_URL: 'https://key:se%2Fcret@s3.example.com/bucket/mayfly/?region=eu-west-1',
    });
    expect(settings).toMatchObject({
        publicUrl: 'https://mayfly.example.com',
        staffEmails: ['one@example.com', 'two@example.com'],
        testBilling: true,
        trustProxy: ['10.0.0.0/8', 'loopback'],
        redisUrl: null,
        s3: {
            bucketUrl: 'https://s3.example.com/bucket',
            prefix: 'mayfly/',
            secretAccessKey: 'se/cret',
            region: 'eu-west-1',
        },
    });
});

test.each([
    ['PORT', '70000'],
    ['PUBLIC_URL', 'http://mayfly.example.com'],
    ['PUBLIC_URL', 'https://example.com/mayfly'],
    ['SMTP_URL', 'mail.example.com:587'],
    ['SMTP_URL', 'smtp://user:hunter2#@mail.example.com'],
    ['MONGODB_URL', 'mongodb://user:hunter2@db.example.com'],
    ['REDIS_URL', 'http://:hunter2@redis.example.com'],
    ['S3_URL', 'https://key:hunter2@s3.example.com'],
    ['S3_URL', 'https://key:hunter2%@s3.example.com/bucket'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '0.0.0.0/0'],
    ['TEST_BILLING', 'maybe'],
    ['STAFF_EMAILS', 'staff'],
    ['SUPPORT_PRIORITY_HOURS', '49'],
    ['SUPPORT_STANDARD_HOURS', '2 days'],
])('%s=%s is refused by name, without showing a password', (name, value) => {
    const read = () => readSettings({ ...SERVE, [name]: value });
    expect(read).toThrow(`- ${name} `);
    expect(read).not.toThrow('hunter2');
});

test('any text is a value or a SetupError', () => {
    const names = [
        'MODE',
        'PORT',
        'PUBLIC_URL',
        'SMTP_URL',
        'S3_URL',
        'TRUST_PROXY',
        'TEST_BILLING',
    ];
    const values = fc.oneof(fc.string(), fc.webUrl(), fc.constantFrom('constructor', '__proto__'));
    const outcome = (env) => {
        try {
            return typeof readSettings(env).testBilling === 'boolean';
        } catch (error) {
            return error instanceof SetupError;
        }
    };
    fc.assert(
        fc.property(fc.constantFrom(...names), values, (name, value) =>
            outcome({ ...SERVE, [name]: value }),
        ),
        { seed: 1, numRuns: 500 },
    );
});

test.each([
    ['203.0.113.7', '203.0.113.7'],
    ['::ffff:203.0.113.7', '203.0.113.7'],
    ['203.0.113.7:50123', '203.0.113.7'],
    ['2001:db8:1:2:aaaa::1', '2001:db8:1:2::/64'],
    ['[2001:DB8:1:2::9]:443', '2001:db8:1:2::/64'],
    ['nonsense', 'unknown'],
])('limits count %s as %s', (address, subscriber) => {
    expect(subscriberOf(address)).toBe(subscriber);
});
