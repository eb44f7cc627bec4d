import { SECOND_MS } from '@mayfly/protocol/limits';
import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';
import { giveUpAfter } from '../database/outage.js';

const PING_TIMEOUT_MS = 2 * SECOND_MS;

@Injectable()
@Dependencies(Database)
export class HealthService {
    #ping = null;

    constructor(database) {
        this.connection = database.connection;
    }

    /** Whether the primary answers. Anyone can ask, so those who ask together share one ping. */
    isDatabaseUp() {
        this.#ping ??= giveUpAfter(PING_TIMEOUT_MS, this.connection.db.command({ ping: 1 }))
            .then(
                () => true,
                () => false,
            )
            .finally(() => {
                this.#ping = null;
            });
        return this.#ping;
    }
}
