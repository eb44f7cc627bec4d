import * as shapes from '@mayfly/protocol/billing';
import { Bind, Controller, Dependencies, Get, Post } from '@nestjs/common';

import { Caller } from '../middleware/auth.guard.js';
import { BodyAs } from '../middleware/inputs.js';
import { BillingService } from '../services/billing.service.js';

@Controller('billing')
@Dependencies(BillingService)
export class BillingController {
    constructor(billing) {
        this.billing = billing;
    }

    @Get('plans')
    @Bind(Caller())
    offer({ user }) {
        return this.billing.offer(user);
    }

    @Post('trial')
    @Bind(Caller())
    startTrial({ user }) {
        return this.billing.startTrial(user);
    }

    @Post('purchase')
    @Bind(Caller(), BodyAs(shapes.purchase))
    purchase({ user }, { planId }) {
        return this.billing.purchase(user, planId);
    }

    @Post('restore')
    @Bind(Caller())
    restore({ user }) {
        return this.billing.restore(user);
    }
}
