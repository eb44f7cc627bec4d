/** Screens that need an account: `{name, component, options}`. */
export const LINK_ROUTES = [];

/** Screens that anyone can reach, signed in or not. */
export const OPEN_LINK_ROUTES = [];

/** Stands below the sign-in form. */
export const WelcomeLinks = () => null;

/** A section of Settings. */
export const LinkSettings = () => null;

/** Mounted once navigation is ready, signed in or not. Takes the container's `navigation`. */
export const IncomingUrls = () => null;
