import { Dependencies, Module } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { MongooseModule } from '@nestjs/mongoose';

import { LinksController } from './controllers/links.controller.js';
import { link } from './database/schemas/link.js';
import { linkPages } from './middleware/link-pages.js';
import { LinksService } from './services/links.service.js';

@Module({
    imports: [MongooseModule.forFeature([link])],
    controllers: [LinksController],
    providers: [LinksService],
})
@Dependencies(HttpAdapterHost)
export class LinksModule {
    constructor(host) {
        this.host = host;
    }

    // Not a route: the router refuses a path with a stray percent sign before a page could explain.
    configure() {
        this.host.httpAdapter.use(linkPages());
    }
}
