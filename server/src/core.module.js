import { Global, Module } from '@nestjs/common';

import { AccountController } from './controllers/account.controller.js';
import { AuthController } from './controllers/auth.controller.js';
import { ContactsController } from './controllers/contacts.controller.js';
import { ConversationsController } from './controllers/conversations.controller.js';
import { DevicesController } from './controllers/devices.controller.js';
import { SyncController } from './controllers/sync.controller.js';
import { DatabaseModule } from './database/database.module.js';
import { MessagesGateway } from './gateways/messages.gateway.js';
import { AccountsService } from './services/accounts.service.js';
import { Chores } from './services/chores.js';
import { Clock } from './services/clock.js';
import { ContactsService } from './services/contacts.service.js';
import { ConversationsService } from './services/conversations.service.js';
import { DevicesService } from './services/devices.service.js';
import { KeysService } from './services/keys.service.js';
import { MessageContent } from './services/message-content.js';
import { MessageHints } from './services/message-hints.js';
import { MessagesService } from './services/messages.service.js';
import { Notifier } from './services/notifier.js';
import { RateLimiter } from './services/rate-limiter.js';
import { Removals } from './services/removals.js';
import { RestoreService } from './services/restore.service.js';
import { Rosters } from './services/rosters.js';
import { SecretService } from './services/secret.service.js';
import { SendingService } from './services/sending.service.js';
import { SessionsService } from './services/sessions.service.js';
import { SignInService } from './services/sign-in.service.js';
import { Sweeper } from './services/sweeper.js';
import { SyncSections } from './services/sync-sections.js';
import { SyncService } from './services/sync.service.js';

const SERVICES = [
    AccountsService,
    Chores,
    Clock,
    ContactsService,
    ConversationsService,
    DevicesService,
    KeysService,
    MessageContent,
    MessageHints,
    MessagesService,
    Notifier,
    RateLimiter,
    Removals,
    RestoreService,
    Rosters,
    SecretService,
    SendingService,
    SessionsService,
    SignInService,
    Sweeper,
    SyncSections,
    SyncService,
];

/** Accounts, keys, conversations and messages. Every other module can inject these services. */
@Global()
@Module({
    imports: [DatabaseModule],
    controllers: [
        AccountController,
        AuthController,
        ContactsController,
        ConversationsController,
        DevicesController,
        SyncController,
    ],
    providers: [...SERVICES, MessagesGateway],
    exports: [DatabaseModule, ...SERVICES],
})
export class CoreModule {}
