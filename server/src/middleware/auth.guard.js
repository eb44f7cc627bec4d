import { createParamDecorator, Dependencies, Injectable, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { SessionsService } from '../services/sessions.service.js';

const IS_PUBLIC = Symbol('public');

/** Opens a route or a controller to callers without a token. */
export const Public = () => SetMetadata(IS_PUBLIC, true);

/** A parameter: `{userId, deviceId, user}`. `deviceId` is null until the token has a device. */
export const Caller = createParamDecorator(
    (_data, context) => context.switchToHttp().getRequest().caller,
);

@Injectable()
@Dependencies(Reflector, SessionsService)
export class AuthGuard {
    constructor(reflector, sessions) {
        this.reflector = reflector;
        this.sessions = sessions;
    }

    async canActivate(context) {
        const targets = [context.getHandler(), context.getClass()];
        if (!this.reflector.getAllAndOverride(IS_PUBLIC, targets)) {
            const request = context.switchToHttp().getRequest();
            const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
            request.caller = await this.sessions.authenticate(token);
        }
        return true;
    }
}
