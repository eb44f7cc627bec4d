/** Every refusal code on the wire, with its HTTP status and the sentence that it carries by default. */
export const REFUSALS = {
    invalid: { status: 400, message: 'That request is not valid.' },
    wrong_code: { status: 400, message: 'That code is wrong or has expired.' },
    unauthorized: { status: 401, message: 'Sign in again.' },
    premium_required: { status: 402, message: 'This needs Mayfly Premium.' },
    forbidden: { status: 403, message: 'You are not allowed to do that.' },
    device_locked: { status: 403, message: 'Unlock this device with a code from your e-mail.' },
    not_found: { status: 404, message: 'That could not be found.' },
    stale_keys: { status: 409, message: "The recipients' devices have changed." },
    no_devices: { status: 409, message: "This person hasn't finished signing up." },
    already_read: { status: 409, message: 'This message has already been read.' },
    attachment_missing: { status: 409, message: 'The attachment has not been uploaded.' },
    trial_used: { status: 409, message: 'The free trial has already been used.' },
    group_full: { status: 409, message: 'This group is full.' },
    too_many_devices: { status: 409, message: 'Remove one of your devices to add this one.' },
    conflict: { status: 409, message: 'Someone else changed this first.' },
    gone: { status: 410, message: 'This message is no longer available.' },
    too_large: { status: 413, message: 'That is too large.' },
    rate_limited: { status: 429, message: 'Too many tries. Wait a little and try again.' },
    internal: { status: 500, message: 'Something went wrong on the server. Try again.' },
    unavailable: { status: 503, message: 'The server cannot do that right now. Try again soon.' },
};

/** An expected failure. Programs act on `code`; `message` is safe to show and holds no secret. */
export class Refusal extends Error {
    constructor(code, message = REFUSALS[code]?.message, details = {}) {
        super(message);
        this.name = 'Refusal';
        this.code = code;
        this.details = details;
    }

    static fromReply({ ok, code, message, ...details }) {
        return new Refusal(code, message, details);
    }

    get status() {
        return REFUSALS[this.code].status;
    }

    toReply() {
        return { ...this.details, ok: false, code: this.code, message: this.message };
    }
}
