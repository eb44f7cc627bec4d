import { prepareRun } from './prepare.js';

export default async function setUp() {
    globalThis.endTestRun = await prepareRun(['server', 'pages']);
}
