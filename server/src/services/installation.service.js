import { Dependencies, Injectable } from '@nestjs/common';
import { getModelToken } from '@nestjs/mongoose';

import { installation } from '../database/schemas/installation.js';
import { Store } from '../database/store.js';
import { SETTINGS, SetupError } from '../settings.js';

const PURPOSE_BY_MODE = { trial: 'trial', lan: 'trial', serve: 'serve' };
const WHY_NOT = {
    trial: 'This database was made for trying Mayfly, where nobody proves their address, so it cannot be served.',
    serve: "This database is a deployment's, so it cannot be tried out: anyone could sign in as anyone.",
};

/** Keeps a database to the purpose that it was first used for. */
@Injectable()
@Dependencies(getModelToken(installation.name), SETTINGS)
export class InstallationService {
    constructor(model, settings) {
        this.store = new Store(model);
        this.purpose = PURPOSE_BY_MODE[settings.mode];
    }

    async onModuleInit() {
        const { purpose } = this;
        if (!purpose) return;
        const { after } = await this.store.change('this', (found) => found ?? { purpose });
        if (after.purpose !== purpose) {
            throw new SetupError(`${WHY_NOT[after.purpose]} Use another DATA_DIR or MONGODB_URL.`);
        }
    }
}
