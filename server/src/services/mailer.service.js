import { CODE_LIFETIME_MS, MINUTE_MS, SECOND_MS } from '@mayfly/protocol/limits';
import { Refusal } from '@mayfly/protocol/refusals';
import { Dependencies, Injectable } from '@nestjs/common';

import { isLoopbackName } from '../addresses.js';
import { logger } from '../logger.js';
import { SETTINGS, SetupError } from '../settings.js';

// Someone is waiting on the Welcome screen, so a silent mail server is given up on soon.
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;
const WRONG_SETTING = {
    EAUTH: 'the mail server refused the user name or password',
    ETLS: 'the mail server offers no TLS, and codes are not sent in the clear',
};

// A mail server's own words can quote the address.
const describe = (error) =>
    [error.code, error.command, error.responseCode].filter(Boolean).join(' ');

// The code stays out of the subject and the first lines, which a locked phone shows.
const codeText = (code, host) =>
    [
        `Someone, probably you, asked to sign in to Mayfly at ${host} with this address.`,
        'If it was not you, ignore this message. Never give the code to anyone, even support staff.',
        `Your code is ${code}`,
        `It works once, for ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
    ].join('\n\n');

@Injectable()
@Dependencies(SETTINGS)
export class MailerService {
    #transport = null;

    constructor(settings) {
        this.settings = settings;
    }

    async onModuleInit() {
        const { smtpUrl } = this.settings;
        if (!smtpUrl) return;
        const { createTransport } = await import('nodemailer');
        const url = new URL(smtpUrl);
        // Nodemailer takes its options from the query, where the operator's own come first.
        const defaults = {
            requireTLS: !isLoopbackName(url.hostname),
            connectionTimeout: SMTP_TIMEOUT_MS,
            greetingTimeout: SMTP_TIMEOUT_MS,
            socketTimeout: SMTP_TIMEOUT_MS,
        };
        url.search = new URLSearchParams({ ...defaults, ...Object.fromEntries(url.searchParams) });
        this.#transport = createTransport(url.href);

        await this.#transport.verify().catch((error) => {
            if (WRONG_SETTING[error.code]) {
                throw new SetupError(`SMTP_URL: ${WRONG_SETTING[error.code]}.`);
            }
            // People who are signed in need no mail, so its outage does not keep them out.
            logger.error(`Nobody can sign in until SMTP_URL answers: ${error.message}`);
        });
    }

    /** Delivers a sign-in code. A fixed code needs no delivery. */
    async sendCode(email, code) {
        if (this.settings.mode === 'lan') {
            process.stdout.write(`Sign-in code for ${email}: ${code}\n`);
        } else if (this.#transport) {
            await this.#mail(email, code);
        }
    }

    async #mail(email, code) {
        const { hostname } = new URL(this.settings.publicUrl);
        try {
            await this.#transport.sendMail({
                from: { name: 'Mayfly', address: this.settings.mailFrom ?? `no-reply@${hostname}` },
                // As an object, the address is never parsed into a list or a name.
                to: { name: '', address: email },
                subject: 'Your Mayfly sign-in code',
                headers: { 'Auto-Submitted': 'auto-generated' },
                text: codeText(code, hostname),
            });
        } catch (error) {
            logger.error(`A sign-in code could not be mailed: ${describe(error)}`);
            throw error.command === 'RCPT TO' && error.responseCode >= 500
                ? new Refusal('invalid', 'Mail cannot be delivered to that address.', {
                      field: 'email',
                  })
                : new Refusal('unavailable', 'The code could not be sent. Try again soon.');
        }
    }
}
