import * as requests from '@mayfly/protocol/requests';
import { Bind, Controller, Delete, Dependencies, Ip, Post } from '@nestjs/common';

import { Caller, EvenIfLocked } from '../middleware/auth.guard.js';
import { BodyAs, IdParam } from '../middleware/inputs.js';
import { DevicesService } from '../services/devices.service.js';
import { KeysService } from '../services/keys.service.js';
import { RestoreService } from '../services/restore.service.js';

@Controller('devices')
@Dependencies(DevicesService, KeysService, RestoreService)
export class DevicesController {
    constructor(devices, keys, restore) {
        this.devices = devices;
        this.keys = keys;
        this.restore = restore;
    }

    @Post()
    @Bind(Caller(), BodyAs(requests.registerDevice))
    async register(caller, body) {
        return { device: await this.devices.register(caller, body) };
    }

    @Post('keys')
    @Bind(Caller(), BodyAs(requests.updateKeys))
    async uploadKeys(caller, body) {
        return { keysLeft: await this.keys.upload(caller, body) };
    }

    @Post('unlock')
    @EvenIfLocked()
    @Bind(Caller(), BodyAs(requests.unlockDevice), Ip())
    unlock(caller, body, address) {
        return this.restore.unlock(caller, body, address);
    }

    @Delete(':id')
    @Bind(Caller(), IdParam())
    remove(caller, id) {
        return this.devices.remove(caller, id);
    }
}
