import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';

import { DeskController } from './controllers/desk.controller.js';
import { TicketsController } from './controllers/tickets.controller.js';
import { tickets } from './database/schemas/ticket.js';
import { DeskService } from './services/support/desk.service.js';
import { SummaryService } from './services/support/summary.service.js';
import { TicketStore } from './services/support/ticket-store.js';
import { TicketsService } from './services/support/tickets.service.js';

@Module({
    imports: [MongooseModule.forFeature([tickets])],
    controllers: [TicketsController, DeskController],
    providers: [TicketStore, TicketsService, DeskService, SummaryService],
    exports: [TicketsService],
})
export class SupportModule {}
