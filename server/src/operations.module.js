import { Global, Module } from '@nestjs/common';

import { HealthController } from './controllers/health.controller.js';
import { MailerService } from './services/mailer.service.js';

@Global()
@Module({
    controllers: [HealthController],
    providers: [MailerService],
    exports: [MailerService],
})
export class OperationsModule {}
