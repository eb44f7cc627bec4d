import * as requests from '@mayfly/protocol/requests';
import { Bind, Controller, Delete, Dependencies, Patch, Post } from '@nestjs/common';

import { Caller } from '../middleware/auth.guard.js';
import { BodyAs, IdParam } from '../middleware/inputs.js';
import { ConversationsService } from '../services/conversations.service.js';

@Controller('conversations')
@Dependencies(ConversationsService)
export class ConversationsController {
    constructor(conversations) {
        this.conversations = conversations;
    }

    @Post()
    @Bind(Caller(), BodyAs(requests.createConversation))
    async create(caller, body) {
        return { conversation: await this.conversations.create(caller, body) };
    }

    @Patch(':id')
    @Bind(Caller(), IdParam(), BodyAs(requests.renameConversation))
    async rename(caller, id, body) {
        return { conversation: await this.conversations.rename(caller, id, body) };
    }

    @Post(':id/members')
    @Bind(Caller(), IdParam(), BodyAs(requests.addMember))
    async addMember(caller, id, { userId }) {
        return { conversation: await this.conversations.addMember(caller, id, userId) };
    }

    @Delete(':id/members/:userId')
    @Bind(Caller(), IdParam(), IdParam('userId'))
    async removeMember(caller, id, userId) {
        return { conversation: await this.conversations.removeMember(caller, id, userId) };
    }
}
