import { parse, problemWith } from '@mayfly/protocol/fields';

import { serverUrlShape } from './serverUrl.js';

const release = serverUrlShape({ allowsCleartext: false });
const development = serverUrlShape({ allowsCleartext: true });

test.each([
    ['mayfly.example.com', 'https://mayfly.example.com'],
    ['  HTTPS://Mayfly.Example.com/ \n', 'https://mayfly.example.com'],
    ['mayfly.example.com:8443/some/page?x=1#y', 'https://mayfly.example.com:8443'],
])('%j becomes %s', (typed, origin) => {
    expect(parse(release, typed)).toBe(origin);
});

test.each(['', 'two words', 'ftp://example.com', 'name@example.com', 'https://'])(
    '%j is refused with an example',
    (typed) => {
        expect(problemWith(release, typed)).toMatch('like mayfly.example.com');
    },
);

test('only a development build takes an address without TLS', () => {
    expect(problemWith(release, 'http://localhost:4400')).toMatch('https://');
    expect(parse(development, 'http://localhost:4400')).toBe('http://localhost:4400');
});
