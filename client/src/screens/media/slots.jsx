/** Screens that a signed-in user can reach: `{name, component, options}`. */
export const MEDIA_ROUTES = [];

/** Leads the composer. Takes `conversationId`, and `onSent` to call once something is queued. */
export const AttachButton = () => null;
