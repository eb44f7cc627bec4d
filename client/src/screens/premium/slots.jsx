/** Screens that a signed-in user can reach: `{name, component, options}`. */
export const PREMIUM_ROUTES = [];

/** The sections of Settings below the profile. */
export const PremiumSettings = () => null;

/** What the Settings tab shows in its badge, or undefined for no badge. */
export const useSettingsBadge = () => undefined;

/** A row of Contact detail. Takes `userId`. */
export const NicknameRow = () => null;

/** The route, as `[name, params]`, that a tapped notification about a ticket opens. */
export const ticketRoute = (ticketId) => ['Ticket', { ticketId }];
