import { AddMember } from './AddMember.jsx';
import { Blocked } from './Blocked.jsx';
import { ContactDetail } from './ContactDetail.jsx';
import { Conversation } from './Conversation.jsx';
import { DeviceLimit } from './DeviceLimit.jsx';
import { Devices } from './Devices.jsx';
import { GroupInfo } from './GroupInfo.jsx';
import { Home } from './Home.jsx';
import { ComposeLink } from './links/ComposeLink.jsx';
import { ConfirmMessage } from './links/ConfirmMessage.jsx';
import { LinkReader } from './links/LinkReader.jsx';
import { PasteLink } from './links/PasteLink.jsx';
import { NewConversation } from './NewConversation.jsx';
import { NewGroup } from './NewGroup.jsx';
import { Desk, DeskTicket } from './premium/Desk.jsx';
import { NewTicket } from './premium/NewTicket.jsx';
import { Paywall } from './premium/Paywall.jsx';
import { Support } from './premium/Support.jsx';
import { Themes } from './premium/Themes.jsx';
import { Ticket } from './premium/Ticket.jsx';
import { ProfileSetup } from './ProfileSetup.jsx';
import { Protection } from './Protection.jsx';
import { Reader } from './Reader.jsx';
import { SignInCode } from './SignInCode.jsx';
import { Unlock } from './Unlock.jsx';
import { Welcome } from './Welcome.jsx';

// Pushed, because a modal escapes the capture shield; and with no transition or swipe, which
// would draw it while the shield is down.
const SHIELDED = { animation: 'none', gestureEnabled: false };

const routesOf = (screens, options) =>
    Object.entries(screens).map(([name, component]) => ({ name, component, options }));

const ROUTES_BY_PHASE = {
    signedOut: routesOf({ Welcome, SignInCode }),
    deviceLimit: routesOf({ DeviceLimit }),
    locked: routesOf({ Unlock }),
    needsProfile: routesOf({ ProfileSetup }),
    ready: [
        ...routesOf({ Home, NewConversation, NewGroup, Conversation, GroupInfo, AddMember }),
        ...routesOf({ ContactDetail, Devices, Blocked, Protection }),
        ...routesOf({ Paywall, Themes, Support, NewTicket, Ticket, Desk, DeskTicket }),
        ...routesOf({ Reader }, { ...SHIELDED, contentStyle: { backgroundColor: '#000' } }),
    ],
};

const IN_EVERY_PHASE = [
    ...routesOf({ ComposeLink, PasteLink, ConfirmMessage }),
    ...routesOf({ LinkReader }, SHIELDED),
];

/** The screens that can be reached in a phase. The first is where it starts. */
export const routesFor = (phase) => [...ROUTES_BY_PHASE[phase], ...IN_EVERY_PHASE];
