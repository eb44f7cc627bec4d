import { expect } from '@playwright/test';

/** A masked text that is open in a browser, and the ways to read it. */
export class ReaderPage {
    /** Sends `text` to a new person, who opens it. With `clock`, their page runs on Playwright's. */
    static async open(people, text, { clock, ...options } = {}) {
        const [sender, person] = await Promise.all([
            people.headless({ name: 'Sender' }),
            people.signIn({ name: 'Recipient', ...options }),
        ]);
        if (clock) {
            await person.page.clock.install();
        }
        await sender.messenger.contacts.addByEmail(person.email);
        const [{ id }] = Object.values(sender.state().contacts);
        await sender.send(await sender.messenger.conversations.startDirect(id), text);
        await person.openConversation('Sender');
        await person.openSealed();
        // The pointer is still where the button was, perhaps over a line.
        await person.page.mouse.move(0, 0);

        const reader = new ReaderPage(person, await person.context.newCDPSession(person.page));
        await expect(reader.bars.first()).toBeVisible();
        return reader;
    }

    constructor(person, devtools) {
        this.person = person;
        this.page = person.page;
        this.devtools = devtools;
        this.bars = this.page.getByTestId('masked-line');
        this.shown = this.page.getByTestId('shown-line');
    }

    async pointOn(index) {
        const { x, y, height } = await this.bars.nth(index).boundingBox();
        return { x: x + 80, y: y + height / 2 };
    }

    /** A real touch, which Playwright itself can only tap. */
    finger(type, point) {
        return this.devtools.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: point ? [point] : [],
        });
    }

    async lineCount() {
        const position = this.page.getByText(/^(Line \d+ of \d+|\d+ lines?)$/);
        return Number((await position.textContent()).match(/(\d+)\D*$/)[1]);
    }

    /** Every line by keyboard: its text, whether it fits its box, and the side that it keeps to. */
    async readAll() {
        const count = await this.lineCount();
        const lines = [];
        while (lines.length < count) {
            await this.page.keyboard.press(lines.length ? 'ArrowDown' : 'Home');
            await expect(this.page.getByText(`Line ${lines.length + 1} of ${count}`)).toBeVisible();
            lines.push(
                await this.shown.evaluate((line) => {
                    const range = new Range();
                    range.selectNodeContents(line);
                    const [ink, box] = [range, line].map((each) => each.getBoundingClientRect());
                    return {
                        // It starts with a mark that sets its direction.
                        text: line.textContent.slice(1),
                        fits: ink.width <= box.width && ink.height <= box.height + 1,
                        side: ink.left - box.left > box.right - ink.right ? 'right' : 'left',
                    };
                }),
            );
        }
        return lines;
    }

    async untilGone() {
        await expect(this.page.getByTestId('reader')).toHaveCount(0);
        await expect(this.person.field('Message')).toBeVisible();
        await expect(this.person.sealed).toHaveCount(0);
    }
}
