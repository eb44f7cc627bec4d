/** Collects what must never happen in any page of `context`. */
const watch = async (context, faults) => {
    context.on('weberror', (failure) => faults.push(failure.error().stack));
    await context.exposeFunction('reportViolation', (what) => faults.push(`CSP: ${what}`));
    await context.addInitScript(() =>
        document.addEventListener('securitypolicyviolation', (event) =>
            window.reportViolation(
                `${event.violatedDirective} ${event.blockedURI} at ${event.sourceFile}:${event.lineNumber}:${event.columnNumber}`,
            ),
        ),
    );
};

/** Undoes what a test did to a profile. False if it set the clock, which cannot be undone. */
const erase = async ({ page, viewport }, origin) => {
    const context = page.context();
    await Promise.all([
        ...context.pages().map((each) => each !== page && each.close()),
        ...[context, page].map((each) => each.unrouteAll()),
        context.clearPermissions(),
        context.setOffline(false),
        page.removeAllListeners('request'),
    ]);
    // The same origin keeps the same renderer, and with it the app's compiled code.
    await page.goto(`${origin}/health`);
    await page.setViewportSize(viewport);
    await page.mouse.move(0, 0);
    const devtools = await context.newCDPSession(page);
    await devtools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await devtools.send('Page.resetNavigationHistory');
    await devtools.detach();
    return page.evaluate(() => Date.toString().includes('[native code]'));
};

/** Browser profiles of one page each, for the app at `origin`. */
export class Profiles {
    #faults = [];
    #inUse = [];
    #erased = [];

    /** `defaults` go to Playwright's `newContext`. */
    constructor(browser, origin, defaults) {
        Object.assign(this, { browser, origin, defaults });
    }

    async open(options) {
        const page = await this.#create(options);
        this.#inUse.push({ page });
        return page;
    }

    /** One that an earlier test may have used, where the app starts in a third of the time. */
    async borrow() {
        const page = this.#erased.pop() ?? (await this.#create());
        this.#inUse.push({ page, viewport: page.viewportSize(), isBorrowed: true });
        return page;
    }

    /** Closes or erases every profile in use, and resolves to the faults that their pages had. */
    async release() {
        await Promise.all(
            this.#inUse.splice(0).map(async (profile) => {
                if (profile.isBorrowed && (await erase(profile, this.origin))) {
                    this.#erased.push(profile.page);
                } else {
                    await profile.page.context().close();
                }
            }),
        );
        return this.#faults.splice(0);
    }

    async #create(options) {
        const context = await this.browser.newContext({ ...this.defaults, ...options });
        await watch(context, this.#faults);
        return context.newPage();
    }
}
