import { createHmac, randomBytes } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';

import { Database } from '../database/database.js';

/** Hashes under a key that is made once for each database and shared by its processes. */
@Injectable()
@Dependencies(Database)
export class SecretService {
    #key;

    constructor(database) {
        this.secrets = database.secrets;
    }

    async onModuleInit() {
        const value = randomBytes(32).toString('base64');
        const { after } = await this.secrets.change('hashing', (secret) => secret ?? { value });
        this.#key = Buffer.from(after.value, 'base64');
    }

    /** 64 hex digits. `purpose` keeps one use's hashes from matching another's. */
    hash(purpose, value) {
        return createHmac('sha256', this.#key).update(`${purpose}\n${value}`).digest('hex');
    }
}
