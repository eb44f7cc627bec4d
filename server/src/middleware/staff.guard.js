import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { AccountsService } from '../services/accounts.service.js';

/** Lets in only those whom STAFF_EMAILS names. It runs after the guard that finds the caller. */
@Injectable()
@Dependencies(AccountsService)
export class StaffGuard {
    constructor(accounts) {
        this.accounts = accounts;
    }

    canActivate(context) {
        if (!this.accounts.isStaff(context.switchToHttp().getRequest().caller.user)) {
            throw new Refusal('forbidden', 'The support desk is for staff only.');
        }
        return true;
    }
}
