// `npm test` and each `npm run test:…`. Each does all its own set-up, so nothing that this file
// loads before `install` may import a package.
import { build } from '../launcher/build.js';
import { runCommand } from '../launcher/failure.js';
import { install } from '../launcher/install.js';
import { findMongod } from '../launcher/mongod-binary.js';
import { withProgress } from '../launcher/progress.js';
import { installBrowser } from './install-browser.js';
import { eslint, jest, playwright, prettier } from './runners.js';

const SUITES = {
    main: {
        prepare: [findMongod, installBrowser, build],
        stages: {
            ESLint: eslint,
            Prettier: prettier,
            Jest: () => jest(['--ignoreProjects=export']),
            Playwright: playwright,
        },
    },
    export: {
        prepare: [findMongod],
        stages: { Export: () => jest(['--selectProjects=export']) },
    },
    cluster: {
        prepare: [findMongod],
        stages: { Cluster: () => jest(['--config=cluster/jest.config.js'], 1) },
    },
    package: {
        prepare: [findMongod, installBrowser, build],
        stages: { Package: () => playwright(['--config=packaging/playwright.config.js']) },
    },
};

await runCommand(async () => {
    const { prepare, stages } = SUITES[process.argv[2]];
    await install();
    await Promise.all(prepare.map((step) => step()));

    const total = { passed: 0, failed: 0 };
    const failedStages = [];
    for (const [name, stage] of Object.entries(stages)) {
        const { passed, failed } = await withProgress(name, stage);
        total.passed += passed;
        total.failed += failed;
        if (failed) failedStages.push(name);
    }
    if (total.failed) {
        console.log(`\nFailed in: ${failedStages.join(', ')}`);
        process.exitCode = 1;
    }
    console.log(`${total.passed} passed, ${total.failed} failed`);
});
