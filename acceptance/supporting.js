// What a Person does in Support, at the desk and on the paywall.
import { expect } from '@playwright/test';

export const ticketRows = ({ page }) => page.getByTestId('ticket-row').filter({ visible: true });

export const openSetting = async (person, words) => {
    await person.goTo('Settings');
    await person.row(words).click();
};

export const openSupport = (person) => openSetting(person, /^Support(?! desk)/);

export const startTrial = async (person) => {
    await openSetting(person, /^Subscription/);
    await person.button('Start free trial').click();
    await expect(person.text(/Your plan: Premium until/)).toBeVisible();
};

export const writeTicket = async (person, subject, body) => {
    await openSupport(person);
    await person.button('New ticket').click();
    await person.field('Subject').fill(subject);
    await person.field('What happened?').fill(body);
};

/** Ends on the ticket, once the server has it. */
export const fileTicket = async (person, subject, body) => {
    await writeTicket(person, subject, body);
    await person.button('Send ticket').click();
    await expect(person.text(/Answer due/)).toBeVisible();
};

export const answer = async (staff, text) => {
    await staff.field('Reply to the user').fill(text);
    await staff.button('Send reply').click();
    await expect(staff.field('Reply to the user')).toHaveValue('');
};
