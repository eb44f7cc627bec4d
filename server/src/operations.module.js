import { Global, Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';

import { HealthController } from './controllers/health.controller.js';
import { installation } from './database/schemas/installation.js';
import { BlobStore } from './services/blobs/blob-store.js';
import { blobStoreProviders } from './services/blobs/provider.js';
import { HealthService } from './services/health.service.js';
import { InstallationService } from './services/installation.service.js';
import { MailerService } from './services/mailer.service.js';
import { MetricsService } from './services/metrics.service.js';
import { TrafficService } from './services/traffic.service.js';

/** What connects the server to its surroundings: mail, blobs, health, metrics and shutdown. */
@Global()
@Module({
    imports: [MongooseModule.forFeature([installation])],
    controllers: [HealthController],
    providers: [
        ...blobStoreProviders,
        HealthService,
        InstallationService,
        MailerService,
        MetricsService,
        TrafficService,
    ],
    exports: [BlobStore, MailerService, TrafficService],
})
export class OperationsModule {}
