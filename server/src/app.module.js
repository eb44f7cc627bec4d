import { Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_INTERCEPTOR } from '@nestjs/core';

import { AttachmentsModule } from './attachments.module.js';
import { BillingModule } from './billing.module.js';
import { CoreModule } from './core.module.js';
import { LinksModule } from './links.module.js';
import { AuthGuard } from './middleware/auth.guard.js';
import { RefusalFilter, ReplyInterceptor } from './middleware/replies.js';
import { OperationsModule } from './operations.module.js';
import { SETTINGS } from './settings.js';
import { SupportModule } from './support.module.js';

@Module({
    imports: [
        CoreModule,
        OperationsModule,
        AttachmentsModule,
        BillingModule,
        SupportModule,
        LinksModule,
    ],
    providers: [
        { provide: APP_GUARD, useClass: AuthGuard },
        { provide: APP_FILTER, useClass: RefusalFilter },
        { provide: APP_INTERCEPTOR, useClass: ReplyInterceptor },
    ],
})
export class AppModule {
    static with(settings) {
        return {
            module: AppModule,
            global: true,
            providers: [{ provide: SETTINGS, useValue: settings }],
            exports: [SETTINGS],
        };
    }
}
