import * as requests from '@mayfly/protocol/requests';
import { Bind, Controller, Delete, Dependencies, Post } from '@nestjs/common';

import { Caller } from '../middleware/auth.guard.js';
import { BodyAs, IdParam } from '../middleware/inputs.js';
import { DevicesService } from '../services/devices.service.js';
import { KeysService } from '../services/keys.service.js';

@Controller('devices')
@Dependencies(DevicesService, KeysService)
export class DevicesController {
    constructor(devices, keys) {
        this.devices = devices;
        this.keys = keys;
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

    @Delete(':id')
    @Bind(Caller(), IdParam())
    remove(caller, id) {
        return this.devices.remove(caller, id);
    }
}
