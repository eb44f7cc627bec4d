import { selectUnreadTickets } from '../../messaging/support/views.js';
import { Desk, DeskTicket } from './Desk.jsx';
import { NewTicket } from './NewTicket.jsx';
import { Paywall } from './Paywall.jsx';
import { Support } from './Support.jsx';
import { useSupportState } from './support/hooks.js';
import { Themes } from './Themes.jsx';
import { Ticket } from './Ticket.jsx';

export { NicknameRow } from './NicknameRow.jsx';
export { PremiumSettings } from './PremiumSettings.jsx';

const SCREENS = { Paywall, Themes, Support, NewTicket, Ticket, Desk, DeskTicket };

/** Screens that a signed-in user can reach. */
export const PREMIUM_ROUTES = Object.entries(SCREENS).map(([name, component]) => ({
    name,
    component,
}));

/** What the Settings tab shows in its badge, or undefined for no badge. */
export const useSettingsBadge = () => useSupportState(selectUnreadTickets) || undefined;

/** The route, as `[name, params]`, that a tapped notification about a ticket opens. */
export const ticketRoute = (ticketId) => ['Ticket', { ticketId }];
