import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { KeysService } from './keys.service.js';
import { MessagesService } from './messages.service.js';

@Injectable()
@Dependencies(Database, KeysService, MessagesService)
export class RestoreService {
    #steps = [];

    constructor(database, keys, messages) {
        this.rings = database.keyRings;
        this.keys = keys;
        this.messages = messages;
    }

    /** `step()` ends something else that a backup could bring back. */
    addStep(step) {
        this.#steps.push(step);
    }

    /**
     * A backup holds messages that have since been read or retracted, and keys that have since been
     * used. This ends them all, and gives every device a full sync. It is safe to repeat.
     */
    async makeSafe() {
        const messages = await this.messages.expireAll();
        let devices = 0;
        await this.rings.inBatches({}, { projection: { _id: 1 }, hint: '_id_' }, async (rings) => {
            devices += rings.length;
            await Promise.all(rings.map(({ _id }) => this.keys.empty(_id)));
        });
        for (const step of this.#steps) {
            await step();
        }
        return { messages, devices };
    }
}
