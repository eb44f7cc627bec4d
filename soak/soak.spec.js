import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import paths from '../testing/paths.cjs';
import { createLedger } from './ledger.js';

const NO_FAULTS = { lost: 0, doubled: 0, openedTwice: 0, openedAfterRetract: 0 };

test('a short soak, with the server and the database each killed, keeps every promise', async () => {
    const options = ['--messages', '300', '--kills', '2', '--people', '8'];
    const { stdout } = await promisify(execFile)(process.execPath, [
        paths.fromRoot('soak/run.js'),
        ...options,
    ]).catch((failure) => failure);
    const result = JSON.parse(stdout.slice(stdout.indexOf('{')));
    expect(result).toMatchObject({ faults: NO_FAULTS, surprises: [] });
    expect(result.leftovers).toEqual({});
    expect(result.counts.sent).toBeGreaterThanOrEqual(300);
}, 300_000);

test.each([
    ['lost', () => {}],
    ['doubled', (ledger) => ['one', 'copy'].forEach((id) => ledger.opened(id, 'reader', 'Text'))],
    [
        'openedTwice',
        (ledger) => ['one', 'one'].forEach((id) => ledger.opened(id, 'reader', 'Text')),
    ],
    [
        'openedAfterRetract',
        (ledger) => {
            ledger.opened('one', 'reader', 'Text');
            ledger.retracted('one');
        },
    ],
])('the ledger notices a message that is %s', (fault, happen) => {
    const ledger = createLedger();
    ledger.sent('one', 'Text', ['reader']);
    happen(ledger);
    expect(ledger.faults()).toEqual({ ...NO_FAULTS, [fault]: 1 });
});
