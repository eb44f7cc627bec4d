import { ROOT } from './paths.cjs';
import { run } from './processes.js';

/** Runs npm. Windows has it as a batch file, which only a shell can start. */
export const npm = (args, options = {}) =>
    run('npm', args, { cwd: ROOT, shell: process.platform === 'win32', ...options });
