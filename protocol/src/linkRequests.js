import { z } from 'zod';

import { bytes, id } from './fields.js';
import { MAX_BODY_BYTES } from './limits.js';
import { LINK_PROOF_BYTES } from './links.js';

// Apart from links.js, so that the link pages need no zod.

const proof = bytes(LINK_PROOF_BYTES);

export const createLink = z.object({ ciphertext: bytes(1, MAX_BODY_BYTES), proof });
export const openLink = z.object({ proof, claimId: id });
export const destroyLink = z.object({ claimId: id });
