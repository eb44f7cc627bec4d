import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { memberIdsOf, requireMember, requireNotBlockedBy } from './rules/membership.js';
import { callingDevice } from './sessions.service.js';

/** Who is in a conversation and on which devices, read afresh each time: nothing is cached. */
@Injectable()
@Dependencies(Database)
export class Rosters {
    constructor(database) {
        this.database = database;
        // A group's history is many times the size of the rest.
        this.conversation = database.conversations.getterOf({ kind: 1, members: 1, revision: 1 });
    }

    /** Accounts by id, without those that have been deleted. */
    async users(ids) {
        const found = await this.database.users.getMany([...new Set(ids)]);
        return new Map(found.filter(Boolean).map((user) => [user._id, user]));
    }

    async load(conversationId, senderId) {
        const conversation = await this.conversation(conversationId);
        return { conversation, users: await this.users([senderId, ...memberIdsOf(conversation)]) };
    }

    /** The roster of a conversation that the caller may write to, with the `sender` device. */
    async loadToSend(conversationId, caller) {
        const { conversation, users } = await this.load(conversationId, caller.userId);
        const sender = callingDevice(users.get(caller.userId), caller);
        requireMember(conversation, caller.userId);
        if (conversation.kind === 'direct') {
            users.forEach((user) => requireNotBlockedBy(user, caller.userId));
        }
        return { conversation, users, sender };
    }
}
