import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';

import { AttachmentsController } from './controllers/attachments.controller.js';
import { attachmentQuotas, attachments } from './database/schemas/attachment.js';
import { AttachmentQuota } from './services/attachment-quota.js';
import { AttachmentsService } from './services/attachments.service.js';

@Module({
    imports: [MongooseModule.forFeature([attachments, attachmentQuotas])],
    controllers: [AttachmentsController],
    providers: [AttachmentQuota, AttachmentsService],
})
export class AttachmentsModule {}
