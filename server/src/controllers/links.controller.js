import * as requests from '@mayfly/protocol/linkRequests';
import { Bind, Controller, Dependencies, Ip, Post } from '@nestjs/common';

import { Public } from '../middleware/auth.guard.js';
import { BodyAs, IdParam } from '../middleware/inputs.js';
import { LinksService } from '../services/links.service.js';

@Controller('links')
@Dependencies(LinksService)
export class LinksController {
    constructor(links) {
        this.links = links;
    }

    @Post()
    @Public()
    @Bind(BodyAs(requests.createLink), Ip())
    async create(body, address) {
        return { id: await this.links.create(body, address) };
    }

    @Post(':id/check')
    @Public()
    @Bind(IdParam(), BodyAs(requests.openLink), Ip())
    check(id, body, address) {
        return this.links.check(id, body, address);
    }

    @Post(':id/open')
    @Public()
    @Bind(IdParam(), BodyAs(requests.openLink), Ip())
    async open(id, body, address) {
        return { ciphertext: await this.links.open(id, body, address) };
    }

    @Post(':id/destroy')
    @Public()
    @Bind(IdParam(), BodyAs(requests.destroyLink), Ip())
    destroy(id, body, address) {
        return this.links.destroy(id, body, address);
    }
}
