import { AddMember } from './AddMember.jsx';
import { Blocked } from './Blocked.jsx';
import { ContactDetail } from './ContactDetail.jsx';
import { Conversation } from './Conversation.jsx';
import { DeviceLimit } from './DeviceLimit.jsx';
import { Devices } from './Devices.jsx';
import { GroupInfo } from './GroupInfo.jsx';
import { Home } from './Home.jsx';
import { OPEN_LINK_ROUTES } from './links/slots.jsx';
import { NewConversation } from './NewConversation.jsx';
import { NewGroup } from './NewGroup.jsx';
import { PREMIUM_ROUTES } from './premium/slots.jsx';
import { ProfileSetup } from './ProfileSetup.jsx';
import { Protection } from './Protection.jsx';
import { Reader } from './Reader.jsx';
import { SignInCode } from './SignInCode.jsx';
import { Welcome } from './Welcome.jsx';

// Pushed, because a modal escapes the capture shield; and with no transition or swipe, which
// would draw it while the shield is down.
const READER = {
    name: 'Reader',
    component: Reader,
    options: {
        animation: 'none',
        gestureEnabled: false,
        contentStyle: { backgroundColor: '#000' },
    },
};

const routesOf = (screens) =>
    Object.entries(screens).map(([name, component]) => ({ name, component }));

const ROUTES_BY_PHASE = {
    signedOut: routesOf({ Welcome, SignInCode }),
    deviceLimit: routesOf({ DeviceLimit }),
    needsProfile: routesOf({ ProfileSetup }),
    ready: [
        ...routesOf({ Home, NewConversation, NewGroup, Conversation, GroupInfo, AddMember }),
        ...routesOf({ ContactDetail, Devices, Blocked, Protection }),
        READER,
        ...PREMIUM_ROUTES,
    ],
};

/** The screens that can be reached in a phase. The first is where it starts. */
export const routesFor = (phase) => [...ROUTES_BY_PHASE[phase], ...OPEN_LINK_ROUTES];
