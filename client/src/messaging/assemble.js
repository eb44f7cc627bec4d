import { createAccount } from './account.js';
import { createAlerts } from './alerts.js';
import { createAttachments } from './attachments/attachments.js';
import { startCache } from './cache.js';
import { createConnection } from './connection.js';
import { createContacts } from './contacts.js';
import { createConversations } from './conversations.js';
import { createDelivery } from './delivery.js';
import { createDirectory } from './directory.js';
import { createKeyring } from './keyring.js';
import { createLinks } from './links.js';
import { createMailbox } from './mailbox.js';
import { createOpening } from './opening.js';
import { createOutbox } from './outbox.js';
import { createPremium } from './premium.js';
import { createReading } from './reading.js';
import { createReceipts } from './receipts.js';
import { createSupport } from './support.js';
import { createSync } from './sync.js';
import { createTrust } from './trust.js';

/** Builds the rules for one life. `enter` starts them for a registered device. */
export const assemble = (life, { store, wipe }) => {
    const enterListeners = [];
    const parts = { store, wipe, onEnter: (listener) => enterListeners.push(listener) };
    parts.connection = createConnection(life, {
        onUnauthorized: () => parts.account.onUnauthorized(),
        onLocked: () => parts.account.onLocked(),
    });
    parts.trust = createTrust(life);
    parts.directory = createDirectory(life, parts);
    parts.mailbox = createMailbox(life, parts);
    parts.keyring = createKeyring(life, { ...parts, onMoreSpent: () => parts.sync.soon() });
    parts.sync = createSync(life, parts);
    parts.alerts = createAlerts(life, parts);
    parts.receipts = createReceipts(life, parts);
    parts.deliver = createDelivery(life, parts);
    parts.outbox = createOutbox(life, parts);
    parts.attachments = createAttachments(life, parts);
    parts.opening = createOpening(life, parts);
    parts.reading = createReading(life, parts);
    parts.contacts = createContacts(parts);
    parts.conversations = createConversations(life, parts);
    parts.premium = createPremium(life, parts);
    parts.support = createSupport(life, parts);
    parts.links = createLinks(life, parts);

    parts.enter = async () => {
        life.set({ deviceId: life.secrets.get('session').deviceId, signedOutReason: null });
        parts.trust.load();
        await parts.outbox.load();
        parts.mailbox.end(parts.receipts.messageIds());
        startCache(life, parts);
        enterListeners.forEach((listener) => listener());
        parts.sync.start();
        parts.connection.openSocket();
        life.ports.push.register();
    };
    parts.account = createAccount(life, parts);
    return parts;
};
