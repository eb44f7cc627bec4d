import { SECOND_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { Catch, HttpStatus, Injectable, StreamableFile } from '@nestjs/common';
import { map } from 'rxjs';

import { isOutage } from '../database/outage.js';
import { logFailure } from '../logger.js';

// What Express and its parsers refuse by themselves. Their messages can quote the request.
const CODE_BY_STATUS = { 404: 'not_found', 413: 'too_large' };

export const accepted = (result) => ({ ok: true, ...result });

/** Any thrown value as the refusal that the client sees. */
export const toRefusal = (error) => {
    if (error instanceof Refusal) {
        return error;
    }
    if (error?.status >= 400 && error.status < 500) {
        return new Refusal(CODE_BY_STATUS[error.status] ?? 'invalid');
    }
    logFailure('A request failed', error);
    return new Refusal(isOutage(error) ? 'unavailable' : 'internal');
};

/** A handler returns the fields of its reply, or a StreamableFile. */
@Injectable()
export class ReplyInterceptor {
    intercept(context, next) {
        context.switchToHttp().getResponse().status(HttpStatus.OK).set('Cache-Control', 'no-store');
        return next
            .handle()
            .pipe(map((result) => (result instanceof StreamableFile ? result : accepted(result))));
    }
}

@Catch()
export class RefusalFilter {
    catch(error, host) {
        const refusal = toRefusal(error);
        const response = host.switchToHttp().getResponse();
        if (response.headersSent) {
            response.destroy();
            return;
        }
        if (refusal.details.retryAfterMs) {
            response.set('Retry-After', Math.ceil(refusal.details.retryAfterMs / SECOND_MS));
        }
        response.status(refusal.status).type('json').json(refusal.toReply());
    }
}
