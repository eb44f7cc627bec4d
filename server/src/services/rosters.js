import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { memberIdsOf, requireMember, requireNotBlockedBy } from './rules/membership.js';
import { callingDevice } from './sessions.service.js';

const byId = (users) => new Map(users.filter(Boolean).map((user) => [user._id, user]));

/** Who is in a conversation and on which devices, read afresh each time: nothing is cached. */
@Injectable()
@Dependencies(Database)
export class Rosters {
    #conversations;
    #members;

    constructor(database) {
        this.database = database;
        // Every message reads these twice or more, and decoding is most of the cost of a read.
        this.#conversations = database.conversations.viewOf({ kind: 1, members: 1, revision: 1 });
        this.#members = database.users.viewOf({ devices: 1, blockedIds: 1 });
    }

    conversation(id) {
        return this.#conversations.get(id);
    }

    /** Accounts by id, without those that have been deleted. */
    async users(ids) {
        return byId(await this.database.users.getMany(ids));
    }

    async load(conversationId, senderId) {
        const conversation = await this.conversation(conversationId);
        const users = await this.#members.getMany([senderId, ...memberIdsOf(conversation)]);
        return { conversation, users: byId(users) };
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
