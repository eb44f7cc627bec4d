import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';

import { SETTINGS } from '../settings.js';
import { Database } from './database.js';
import { JOURNALED } from './store.js';

// How long a call waits for a database that is down before it is refused as `unavailable`.
const OUTAGE_WAIT_MS = 5000;

@Module({
    imports: [
        MongooseModule.forRootAsync({
            inject: [SETTINGS],
            useFactory: ({ mongodbUrl }) => ({
                uri: mongodbUrl,
                retryAttempts: 0,
                writeConcern: JOURNALED,
                promoteBuffers: true,
                readPreference: 'primary',
                serverSelectionTimeoutMS: OUTAGE_WAIT_MS,
            }),
        }),
    ],
    providers: [Database],
    exports: [Database],
})
export class DatabaseModule {}
