import { Injectable } from '@nestjs/common';

import { later } from './rules/timing.js';

export { later };

/** All of the server's time comes from here, so that a test can move it. */
@Injectable()
export class Clock {
    now() {
        return new Date();
    }

    /** The time `ms` from now; negative for the past. */
    after(ms) {
        return later(this.now(), ms);
    }
}
