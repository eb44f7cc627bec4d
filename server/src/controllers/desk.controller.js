import * as shapes from '@mayfly/protocol/support';
import { Bind, Controller, Dependencies, Get, Post, UseGuards } from '@nestjs/common';

import { Caller } from '../middleware/auth.guard.js';
import { BodyAs, IdParam, QueryAs } from '../middleware/inputs.js';
import { StaffGuard } from '../middleware/staff.guard.js';
import { DeskService } from '../services/support/desk.service.js';
import { SummaryService } from '../services/support/summary.service.js';

@Controller('support')
@UseGuards(StaffGuard)
@Dependencies(DeskService, SummaryService)
export class DeskController {
    constructor(desk, summary) {
        this.desk = desk;
        this.summary = summary;
    }

    @Get('summary')
    @Bind(Caller())
    summarise({ user }) {
        return this.summary.read(user);
    }

    @Get('queue')
    @Bind(Caller(), QueryAs(shapes.listQueue))
    queue({ user }, query) {
        return this.desk.queue(user, query);
    }

    @Get('queue/:id')
    @Bind(IdParam())
    async get(id) {
        return { ticket: await this.desk.get(id) };
    }

    @Post('queue/:id/replies')
    @Bind(Caller(), IdParam(), BodyAs(shapes.answer))
    async reply({ user }, id, request) {
        return { ticket: await this.desk.reply(user, id, request) };
    }

    @Post('queue/:id/notes')
    @Bind(Caller(), IdParam(), BodyAs(shapes.addNote))
    async addNote({ user }, id, request) {
        return { ticket: await this.desk.addNote(user, id, request) };
    }

    @Post('queue/:id/assignee')
    @Bind(Caller(), IdParam(), BodyAs(shapes.assign))
    async assign({ user }, id, request) {
        return { ticket: await this.desk.assign(user, id, request) };
    }

    @Post('queue/:id/close')
    @Bind(Caller(), IdParam(), BodyAs(shapes.closeFromDesk))
    async close({ user }, id, request) {
        return { ticket: await this.desk.close(user, id, request) };
    }
}
