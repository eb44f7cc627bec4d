import { MAX_NAME_CHARS } from '@mayfly/protocol/limits';
import { cleanLine } from '@mayfly/protocol/text';

import { explain } from '../parts/explain.js';

// Any app or page can send these. So each leads only to a screen, `[name, params]`, that asks first.

const DEEP_LINK = /^mayfly:\/\/(\w+)/i;
const LONE_LINK = /^\s*https?:\/\/[^/\s]+\/l\/\S+#\S+\s*$/i;
// In UTF-16 units: room for any real name, and no room for a sentence of someone else's.
const MAX_RECIPIENT_LENGTH = 2 * MAX_NAME_CHARS;

const forLink = (links, pasted) => {
    try {
        return ['LinkReader', { url: links.pageFor(pasted) }];
    } catch (error) {
        return ['PasteLink', { pasted, problem: explain(error) }];
    }
};

const forDictation = (recipient, text) => [
    'ConfirmMessage',
    { recipient: cleanLine(recipient.slice(0, MAX_RECIPIENT_LENGTH)), text },
];

export const destinationOfHandoff = (links, { kind, recipient, text }) => {
    if (kind === 'dictation') {
        return forDictation(recipient, text);
    }
    return LONE_LINK.test(text) ? forLink(links, text) : ['ComposeLink', { text }];
};

/** Null for a URL that is not ours. No URL carries a message's text, because systems log URLs. */
export const destinationOfUrl = (links, url) => {
    switch (DEEP_LINK.exec(url)?.[1].toLowerCase()) {
        case 'l':
            return forLink(links, url);
        case 'seal':
            return ['ComposeLink'];
        case 'send':
            return forDictation(new URL(url).searchParams.get('to') ?? '', '');
        default:
            return null;
    }
};
