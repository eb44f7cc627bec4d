import { createParamDecorator, Dependencies, Injectable, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { SessionsService } from '../services/sessions.service.js';

const IS_PUBLIC = Symbol('public');
const EVEN_IF_LOCKED = Symbol('even if locked');

/** Opens a route or a controller to callers without a token. */
export const Public = () => SetMetadata(IS_PUBLIC, true);

/** Opens a route to a device that a restore has locked. */
export const EvenIfLocked = () => SetMetadata(EVEN_IF_LOCKED, true);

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
            const evenIfLocked = this.reflector.get(EVEN_IF_LOCKED, context.getHandler());
            request.caller = await this.sessions.authenticate(token, { evenIfLocked });
        }
        return true;
    }
}
