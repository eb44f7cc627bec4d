export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Lengths of what people type, in graphemes: what a person sees as one character.
export const MAX_TEXT_CHARS = 4000;
export const MAX_NAME_CHARS = 40;
export const MAX_NICKNAME_CHARS = 30;
// A grapheme can hold any number of marks. The longest emoji takes 35 bytes of UTF-8.
export const MAX_BYTES_PER_CHAR = 40;
export const MAX_EMAIL_LENGTH = 254;

export const CODE_DIGITS = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_TRIES = 5;

export const MAX_GROUP_MEMBERS = 50;
export const MAX_DEVICES = 10;

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
export const HASH_BYTES = 32;
export const KEY_STOCK = 100;
export const KEY_REFILL_AT = 70;
// How many of one device's one-time keys a single sender may take between refills.
export const MAX_KEYS_PER_SENDER = 50;
export const MAX_ERASED_KEYS_PER_CALL = 1000;
export const KEY_HOLD_MS = DAY_MS;
export const SPARE_KEY_LIFETIME_MS = 7 * DAY_MS;

export const MAX_PADDED_BODY_BYTES = 256 * 1024;
// The server checks only these sizes, so they leave room for later versions of each form.
export const MAX_BODY_BYTES = MAX_PADDED_BODY_BYTES + 64;
export const MAX_ENVELOPE_BYTES = 512;
export const MAX_SOCKET_MESSAGE_BYTES = 1024 * 1024;

export const MESSAGE_LIFETIME_MS = 30 * DAY_MS;
// How long a message's row, without its content, outlives the message.
export const ENDED_MESSAGE_RETENTION_MS = 30 * DAY_MS;
// A message that has waited this long in the outbox goes out only if its sender says so.
export const OUTBOX_CONFIRM_AFTER_MS = 7 * DAY_MS;
export const READER_IDLE_MS = 30 * SECOND_MS;

export const MAX_ATTACHMENT_BYTES = 100 * 1024 * 1024;
export const MAX_VIDEO_SECONDS = 180;
export const MAX_VOICE_SECONDS = 300;
export const FREE_ATTACHMENTS = 10;
export const ATTACHMENT_WINDOW_MS = 7 * DAY_MS;
