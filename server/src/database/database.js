import { Dependencies, Injectable } from '@nestjs/common';
import { getConnectionToken } from '@nestjs/mongoose';

import { contacts } from './schemas/contact.js';
import { audiences, conversations } from './schemas/conversation.js';
import { allowances, chores, codes, removals, secrets } from './schemas/housekeeping.js';
import { keyRings, pastKeys } from './schemas/key-ring.js';
import { bodies, messages } from './schemas/message.js';
import { users } from './schemas/user.js';
import { Store } from './store.js';

const COLLECTIONS = [
    allowances,
    audiences,
    bodies,
    chores,
    codes,
    contacts,
    conversations,
    keyRings,
    messages,
    pastKeys,
    removals,
    secrets,
    users,
];
// The first version with the `bulkWrite` command, which reports each write's own result.
const MIN_MONGODB_VERSION = 8;

/** A Store for each core collection, under the collection's name: `database.users`. */
@Injectable()
@Dependencies(getConnectionToken())
export class Database {
    constructor(connection) {
        this.connection = connection;
        for (const { name, schema } of COLLECTIONS) {
            // A crash that forgets the last instant of a rate limit harms nobody.
            const journaled = name !== allowances.name;
            this[name] = new Store(connection.model(name, schema), { journaled });
        }
    }

    async onModuleInit() {
        const { version, versionArray } = await this.connection.db.admin().buildInfo();
        if (versionArray[0] < MIN_MONGODB_VERSION) {
            throw new Error(
                `Mayfly needs MongoDB ${MIN_MONGODB_VERSION} or later, not ${version}.`,
            );
        }
        // Unique indexes decide races, so no request is served before every module's exist.
        await Promise.all(Object.values(this.connection.models).map((model) => model.init()));
    }
}
