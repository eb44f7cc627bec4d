import { z } from 'zod';

import {
    CODE_DIGITS,
    MAX_EMAIL_LENGTH,
    MAX_NAME_CHARS,
    MAX_NICKNAME_CHARS,
    MAX_TEXT_CHARS,
} from './limits.js';
import { Refusal } from './refusals.js';
import { cleanCode, cleanEmail, cleanLine, cleanParagraphs, lengthProblem } from './text.js';

const EMAIL_PROBLEM = 'Enter an e-mail address like name@example.com.';
const CODE_PROBLEM = `The code has ${CODE_DIGITS} digits.`;
// Lower case only, so that one id has one spelling.
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const BASE64 = /^[A-Za-z0-9+/]*={0,2}$/;

const typed = (clean) => (label, maxChars) =>
    z
        .string(`${label} cannot be empty.`)
        .overwrite(clean)
        .superRefine((text, context) => {
            const message = lengthProblem(text, label, maxChars);
            if (message) {
                context.addIssue({ code: 'custom', message });
            }
        });

export const line = typed(cleanLine);
export const paragraphs = typed(cleanParagraphs);

export const id = z.string().regex(UUID, 'Expected a UUID in lower case.');

export const base64ByteLength = (text) =>
    (text.length / 4) * 3 - Number(text.endsWith('=')) - Number(text.endsWith('=='));

/** Base64 of `minBytes` to `maxBytes` bytes. Only a field with a range can be `too_large`. */
export const bytes = (minBytes, maxBytes = minBytes) =>
    z.string().superRefine((text, context) => {
        const size = base64ByteLength(text);
        if (size > maxBytes && maxBytes > minBytes) {
            const message = `At most ${maxBytes} bytes.`;
            context.addIssue({ code: 'custom', message, params: { refusal: 'too_large' } });
        } else if (text.length % 4 || size < minBytes || size > maxBytes || !BASE64.test(text)) {
            context.addIssue({ code: 'custom', message: 'Expected base64 of the right length.' });
        }
    });

export const email = z
    .string(EMAIL_PROBLEM)
    .overwrite(cleanEmail)
    .max(MAX_EMAIL_LENGTH, { error: EMAIL_PROBLEM, abort: true })
    .regex(z.regexes.html5Email, EMAIL_PROBLEM)
    .regex(/@.+\./, EMAIL_PROBLEM);

export const code = z
    .string(CODE_PROBLEM)
    .overwrite(cleanCode)
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE_PROBLEM);

export const displayName = line('A name', MAX_NAME_CHARS);
export const groupName = line('A group name', MAX_NAME_CHARS);
export const nickname = line('A nickname', MAX_NICKNAME_CHARS);
export const messageText = paragraphs('A message', MAX_TEXT_CHARS);

/** The cleaned value, or a Refusal that gives the first problem and the field that has it. */
export const parse = (shape, value) => {
    const result = shape.safeParse(value);
    if (result.success) {
        return result.data;
    }
    const [{ message, path, params }] = result.error.issues;
    const details = path.length ? { field: path.join('.') } : {};
    throw new Refusal(params?.refusal ?? 'invalid', message, details);
};

/** For forms: the sentence to show beside a field, or null if its value is good. */
export const problemWith = (shape, value) =>
    shape.safeParse(value).error?.issues[0].message ?? null;
