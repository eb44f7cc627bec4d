// npm's `prepare` step. It builds only when a package is being made: by `npm pack`, or from a git
// URL for a project elsewhere. npm also runs it after every install in a checkout, where a build
// would be wasted.
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { build } from './build.js';
import { runCommand } from './failure.js';
import { install } from './install.js';
import { ROOT } from './paths.cjs';

const { npm_command: command, INIT_CWD: startedIn = ROOT } = process.env;
const isStartedElsewhere = !(realpathSync(startedIn) + sep).startsWith(ROOT + sep);

if (['pack', 'publish'].includes(command) || isStartedElsewhere) {
    await runCommand(async () => {
        await install();
        await build();
    });
}
