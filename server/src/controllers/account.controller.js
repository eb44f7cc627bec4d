import * as requests from '@mayfly/protocol/requests';
import { Bind, Controller, Delete, Dependencies, Get, Patch } from '@nestjs/common';

import { Caller } from '../middleware/auth.guard.js';
import { BodyAs } from '../middleware/inputs.js';
import { AccountsService } from '../services/accounts.service.js';

@Controller('me')
@Dependencies(AccountsService)
export class AccountController {
    constructor(accounts) {
        this.accounts = accounts;
    }

    @Get()
    @Bind(Caller())
    show(caller) {
        return { user: this.accounts.view(caller.user) };
    }

    @Patch()
    @Bind(Caller(), BodyAs(requests.updateProfile))
    async update(caller, body) {
        return { user: await this.accounts.updateProfile(caller, body) };
    }

    @Delete()
    @Bind(Caller())
    async delete(caller) {
        return { user: await this.accounts.delete(caller) };
    }
}
