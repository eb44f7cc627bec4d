import * as requests from '@mayfly/protocol/requests';
import { Bind, Controller, Dependencies, Ip, Post } from '@nestjs/common';

import { Public } from '../middleware/auth.guard.js';
import { BodyAs } from '../middleware/inputs.js';
import { SignInService } from '../services/sign-in.service.js';

@Controller('auth')
@Public()
@Dependencies(SignInService)
export class AuthController {
    constructor(signIn) {
        this.signIn = signIn;
    }

    @Post('email')
    @Bind(BodyAs(requests.requestCode), Ip())
    requestCode(body, address) {
        return this.signIn.requestCode(body, address);
    }

    @Post('verify')
    @Bind(BodyAs(requests.verifyCode), Ip())
    verify(body, address) {
        return this.signIn.verify(body, address);
    }
}
