import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';

import { SETTINGS } from '../settings.js';
import { Database } from './database.js';
import { journaledConcernFor } from './durability.js';
import { OUTAGE_WAIT_MS } from './outage.js';

const CONNECTION_OPTIONS = {
    promoteBuffers: true,
    readPreference: 'primary',
    serverSelectionTimeoutMS: OUTAGE_WAIT_MS,
};

@Module({
    imports: [
        MongooseModule.forRootAsync({
            inject: [SETTINGS],
            useFactory: async ({ mongodbUrl }) => ({
                ...CONNECTION_OPTIONS,
                uri: mongodbUrl,
                retryAttempts: 0,
                writeConcern: await journaledConcernFor(mongodbUrl, CONNECTION_OPTIONS),
            }),
        }),
    ],
    providers: [Database],
    exports: [Database],
})
export class DatabaseModule {}
