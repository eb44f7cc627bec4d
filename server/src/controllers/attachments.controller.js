import { OCTET_STREAM, uploadAttachment } from '@mayfly/protocol/attachments';
import { Refusal } from '@mayfly/protocol/refusals';
import {
    Bind,
    Controller,
    Delete,
    Dependencies,
    Get,
    Post,
    Req,
    StreamableFile,
} from '@nestjs/common';

import { Caller } from '../middleware/auth.guard.js';
import { IdParam, QueryAs } from '../middleware/inputs.js';
import { AttachmentsService } from '../services/attachments.service.js';
import { callingDevice } from '../services/sessions.service.js';

@Controller('attachments')
@Dependencies(AttachmentsService)
export class AttachmentsController {
    constructor(attachments) {
        this.attachments = attachments;
    }

    @Post()
    @Bind(Caller(), QueryAs(uploadAttachment), Req())
    async upload(caller, facts, request) {
        try {
            callingDevice(caller.user, caller);
            if (!request.is(OCTET_STREAM)) {
                throw new Refusal('invalid', `Send the bytes as ${OCTET_STREAM}.`);
            }
            return await this.attachments.upload(caller, facts, request);
        } finally {
            // Browsers read no reply until they have sent everything.
            request.resume();
        }
    }

    @Get(':id')
    @Bind(Caller(), IdParam(), Req())
    async download(caller, id, { res: response }) {
        const { stream, size } = await this.attachments.download(caller, id);
        // Nest only pipes. That would leave the blob open if the client went, and would end a
        // failed read as if it were whole.
        const close = () => stream.destroy();
        response.closed ? close() : response.once('close', close);
        return new StreamableFile(stream, { type: OCTET_STREAM, length: size }).setErrorHandler(
            () => response.destroy(),
        );
    }

    @Delete(':id')
    @Bind(Caller(), IdParam())
    async withdraw(caller, id) {
        await this.attachments.withdraw(caller, id);
    }
}
