import { Injectable } from '@nestjs/common';

@Injectable()
export class MailerService {
    /** Delivers a sign-in code. A fixed code needs no delivery. */
    async sendCode(_email, _code) {}
}
