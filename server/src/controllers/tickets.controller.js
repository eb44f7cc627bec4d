import * as shapes from '@mayfly/protocol/support';
import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';

import { Caller } from '../middleware/auth.guard.js';
import { BodyAs, IdParam, QueryAs } from '../middleware/inputs.js';
import { AccountsService } from '../services/accounts.service.js';
import { DeskService } from '../services/support/desk.service.js';
import { TicketsService } from '../services/support/tickets.service.js';

@Controller('support/tickets')
@Dependencies(TicketsService, DeskService, AccountsService)
export class TicketsController {
    constructor(tickets, desk, accounts) {
        this.tickets = tickets;
        this.desk = desk;
        this.accounts = accounts;
    }

    @Post()
    @Bind(Caller(), BodyAs(shapes.fileTicket))
    async file({ user }, request) {
        return { ticket: await this.tickets.file(user, request) };
    }

    @Get()
    @Bind(Caller(), QueryAs(shapes.listTickets))
    list({ user }, query) {
        return this.tickets.list(user, query);
    }

    @Get(':id')
    @Bind(Caller(), IdParam())
    async get({ user }, id) {
        return { ticket: await this.tickets.get(user, id) };
    }

    /** From staff, on someone else's ticket, this is an answer. */
    @Post(':id/replies')
    @Bind(Caller(), IdParam(), BodyAs(shapes.reply))
    async reply({ user }, id, request) {
        const isAnswer = this.accounts.isStaff(user) && !(await this.tickets.isOwn(user, id));
        return { ticket: await (isAnswer ? this.desk : this.tickets).reply(user, id, request) };
    }

    @Post(':id/read')
    @Bind(Caller(), IdParam(), BodyAs(shapes.markRead))
    async markRead({ user }, id, request) {
        return { ticket: await this.tickets.markRead(user, id, request) };
    }

    @Post(':id/close')
    @Bind(Caller(), IdParam())
    async close({ user }, id) {
        return { ticket: await this.tickets.close(user, id) };
    }
}
