import { Global, Module } from '@nestjs/common';

import { DatabaseModule } from './database/database.module.js';
import { Clock } from './services/clock.js';
import { Notifier } from './services/notifier.js';
import { RateLimiter } from './services/rate-limiter.js';
import { SecretService } from './services/secret.service.js';
import { SessionsService } from './services/sessions.service.js';
import { Sweeper } from './services/sweeper.js';

const SERVICES = [Clock, Notifier, RateLimiter, SecretService, SessionsService, Sweeper];

/** Accounts, keys, conversations and messages. Every other module can inject these services. */
@Global()
@Module({
    imports: [DatabaseModule],
    providers: SERVICES,
    exports: [DatabaseModule, ...SERVICES],
})
export class CoreModule {}
