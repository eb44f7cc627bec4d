#!/usr/bin/env node
// Nothing that this file loads before `install` may import a package: a fresh clone has none.
import { parseArgs } from 'node:util';
import { grant, restored } from './commands.js';
import { Failure, runCommand } from './failure.js';
import { serve, tryOut } from './start.js';

const USAGE = `Usage: mayfly [command], or in a checkout: npm run mayfly -- [command]

  mayfly                      Try Mayfly on this computer (npm start)
      --lan                   Serve phones on the local network too
      --memory                Keep nothing after it stops
  mayfly serve                Run it for real people (npm run serve)
  mayfly grant EMAIL premium  Give an account Premium, with no end or for --days N
  mayfly grant EMAIL free     Take Premium away
  mayfly restored             Make a database that was restored from a backup safe to serve

Settings are environment variables, such as PORT and DATA_DIR: see docs/running.md.`;

const FLAG = { type: 'boolean' };
const COMMANDS = new Map([
    ['start', { run: tryOut, options: { lan: FLAG, memory: FLAG } }],
    ['serve', { run: serve }],
    ['grant', { run: grant, options: { days: { type: 'string' } }, operands: 2 }],
    ['restored', { run: restored }],
]);

function parseCommand(words) {
    const [name, ...args] = /^[^-]/.test(words[0] ?? '') ? words : ['start', ...words];
    try {
        if (!COMMANDS.has(name)) throw new Error(`There is no command called ${name}.`);
        const { run, options, operands = 0 } = COMMANDS.get(name);
        const { values, positionals } = parseArgs({
            args,
            options,
            allowPositionals: operands > 0,
        });
        if (positionals.length !== operands)
            throw new Error(`${name} takes ${operands} arguments.`);
        return () => run(values, ...positionals);
    } catch (error) {
        throw new Failure(`${error.message}\n\n${USAGE}`);
    }
}

await runCommand(async () => {
    const words = process.argv.slice(2);
    if (words.some((word) => ['help', '--help', '-h'].includes(word))) return console.log(USAGE);
    await parseCommand(words)();
});
