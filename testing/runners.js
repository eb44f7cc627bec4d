import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../launcher/paths.cjs';
import { compilerEnv } from '../launcher/processes.js';

// Each worker has a server beside it, and memory runs short before cores do.
const MAX_WORKERS = 4;
// One more than the cores, because workers often wait for the journal or a timer.
const JEST_WORKERS = Math.min(MAX_WORKERS, availableParallelism() + 1);

/** Runs a tool and gives `{passed, failed}`. A tool that fails counts as at least one failure. */
async function runTool(script, configure, count) {
    const folder = mkdtempSync(join(tmpdir(), 'mayfly-report-'));
    const reportFile = join(folder, 'report.json');
    const { args, env } = configure(reportFile);
    const tool = spawn(process.execPath, [join(ROOT, 'node_modules', script), ...args], {
        cwd: ROOT,
        env: { ...compilerEnv(), ...env },
        stdio: 'inherit',
    });
    const [code] = await once(tool, 'exit');
    const { passed = 0, failed = 0 } = existsSync(reportFile)
        ? count(JSON.parse(readFileSync(reportFile, 'utf8')))
        : {};
    rmSync(folder, { recursive: true });
    return { passed, failed: code === 0 ? failed : Math.max(failed, 1) };
}

export const eslint = () => runTool('eslint/bin/eslint.js', () => ({ args: ['.'] }));

export const prettier = () =>
    runTool('prettier/bin/prettier.cjs', () => ({ args: ['--check', '.'] }));

export const jest = (args = [], workers = JEST_WORKERS) =>
    runTool(
        'jest/bin/jest.js',
        (reportFile) => ({
            args: [`--maxWorkers=${workers}`, '--json', `--outputFile=${reportFile}`, ...args],
        }),
        (report) => ({
            passed: report.numPassedTests,
            failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
        }),
    );

export const playwright = (args = []) =>
    runTool(
        '@playwright/test/cli.js',
        (reportFile) => ({
            args: ['test', '--reporter=list,json', ...args],
            env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
        }),
        ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky }),
    );
