import * as requests from '@mayfly/protocol/requests';
import { Bind, Controller, Dependencies, Patch, Post } from '@nestjs/common';

import { Caller } from '../middleware/auth.guard.js';
import { BodyAs, IdParam } from '../middleware/inputs.js';
import { ContactsService } from '../services/contacts.service.js';

@Controller('contacts')
@Dependencies(ContactsService)
export class ContactsController {
    constructor(contacts) {
        this.contacts = contacts;
    }

    @Post()
    @Bind(Caller(), BodyAs(requests.addContact))
    async add(caller, body) {
        return { contact: await this.contacts.add(caller, body) };
    }

    @Patch(':id')
    @Bind(Caller(), IdParam(), BodyAs(requests.updateContact))
    async update(caller, id, body) {
        return { contact: await this.contacts.update(caller, id, body) };
    }
}
