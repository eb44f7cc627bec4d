import { toBase64 } from '@mayfly/protocol/bytes';
import { MAX_TEXT_CHARS } from '@mayfly/protocol/limits';
import { formatLink } from '@mayfly/protocol/links';
import { Refusal } from '@mayfly/protocol/refusals';
import { sealLink } from '@mayfly/protocol/sealing/link';
import { cleanParagraphs, lengthProblem } from '@mayfly/protocol/text';

export const WEAKER_PROTECTION =
    'Protection is weaker here than in a Mayfly conversation. Anyone who gets the link can open it first, and a browser cannot block screenshots.';

/** Seals `typed` and resolves to its link. The compose page shares this, so it does without zod. */
export const makeLink = async ({ api, cipher, serverUrl }, typed) => {
    const text = cleanParagraphs(typed);
    const problem = lengthProblem(text, 'A message', MAX_TEXT_CHARS);
    if (problem) {
        throw new Refusal('invalid', problem);
    }
    const { key, proof, ciphertext } = sealLink(cipher, text);
    const { id } = await api.createLink({
        ciphertext: toBase64(ciphertext),
        proof: toBase64(proof),
    });
    return formatLink(serverUrl, { id, key });
};
