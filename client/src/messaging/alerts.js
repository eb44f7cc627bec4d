/** Raises a notification, with no content, for what arrives while the user is looking elsewhere. */
export const createAlerts = (life, { mailbox }) => {
    const { push, appActivity } = life.ports;
    let inView = null;
    let appIsActive = true;

    life.onEnd(
        appActivity.subscribe((activity) => {
            appIsActive = activity === 'active';
        }),
    );

    const raise = (kind, id) => {
        if (!appIsActive || inView !== id) {
            push.notify({ kind, id });
        }
    };

    mailbox.onArrive((messages) => {
        // The first sync fills the Inbox that the user has just opened.
        if (life.get().synced) {
            new Set(messages.map(({ conversationId }) => conversationId)).forEach((id) =>
                raise('message', id),
            );
        }
    });

    return {
        raise,
        /** The conversation or ticket on screen, or null. */
        setInView: (id) => {
            inView = id;
        },
    };
};
