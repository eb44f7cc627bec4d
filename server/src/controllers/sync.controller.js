import * as requests from '@mayfly/protocol/requests';
import { Bind, Controller, Dependencies, Get } from '@nestjs/common';

import { Caller } from '../middleware/auth.guard.js';
import { QueryAs } from '../middleware/inputs.js';
import { SyncService } from '../services/sync.service.js';

@Controller('sync')
@Dependencies(SyncService)
export class SyncController {
    constructor(sync) {
        this.sync = sync;
    }

    @Get()
    @Bind(Caller(), QueryAs(requests.sync))
    page(caller, query) {
        return this.sync.page(caller, query);
    }
}
