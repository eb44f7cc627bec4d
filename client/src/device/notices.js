/** All that a notification ever says. The system stores and mirrors them, so they name nobody. */
export const NOTICES = {
    message: { title: 'Mayfly', body: 'You have a new sealed message.' },
    ticket: { title: 'Mayfly', body: 'There is a new reply in Support.' },
};
