import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';

import { BillingController } from './controllers/billing.controller.js';
import { trials } from './database/schemas/trial.js';
import { BillingService } from './services/billing.service.js';
import { SupportModule } from './support.module.js';

@Module({
    imports: [MongooseModule.forFeature([trials]), SupportModule],
    controllers: [BillingController],
    providers: [BillingService],
})
export class BillingModule {}
