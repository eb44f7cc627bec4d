import { prepareRun } from './prepare.js';

/** Playwright calls the function that this resolves to when the run ends. */
export default () => prepareRun();
