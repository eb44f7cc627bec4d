import { fromBase64, toBase64 } from '@mayfly/protocol/bytes';
import { LINK_CLAIM_MS } from '@mayfly/protocol/links';
import { MINUTE_MS, SECOND_MS } from '@mayfly/protocol/limits';
import { openLink, proofOf } from '@mayfly/protocol/sealing/link';

import { asRefusal, failure, isPassing } from '../../client/src/messaging/failures.js';
import { forgetLink, takeLink } from './linkInTab.js';
import { byId, startPage } from './page.js';
import { showReader } from './reader.js';

const DESTROY_RETRY_MS = 5 * SECOND_MS;

const NOTICES = {
    checking: { title: 'Checking this link…' },
    sealed: {
        title: 'A sealed message',
        detail: 'You can read it once, a line at a time. It is destroyed when you close it, leave this page, or do not touch it for 30 seconds.',
        action: 'Open it now',
    },
    unanswered: {
        title: 'It has not opened yet',
        detail: `Try again on this page within ${LINK_CLAIM_MS / MINUTE_MS} minutes, and nothing is lost.`,
        action: 'Try again',
    },
    gone: {
        title: 'This message is no longer available.',
        detail: 'It was opened already, or it expired. If that was not you, tell the sender: someone else may have read it.',
        isLast: true,
    },
    read: {
        title: 'This message is no longer available.',
        detail: 'You have read it, and it is destroyed.',
        isLast: true,
    },
    broken: { title: 'This link cannot be opened' },
};

const { api, cipher } = startPage();
const button = byId('open');
let link = null;
let closeReader = null;

const show = (notice, problem = '') => {
    byId('notice').hidden = false;
    byId('title').textContent = notice.title;
    byId('detail').textContent = notice.detail ?? '';
    byId('problem').textContent = problem;
    byId('caution').hidden = notice !== NOTICES.sealed;
    byId('write').hidden = !notice.isLast || byId('header').hidden;
    button.hidden = !notice.action;
    button.textContent = notice.action ?? '';
    button.ariaBusy = 'false';
};

/** `ifPassing` is the notice for a failure that another try may cure. */
const showFailure = (error, ifPassing) => {
    const { code, message } = asRefusal(error);
    if (code === 'gone') {
        forgetLink();
        show(NOTICES.gone);
    } else {
        show(isPassing(error) ? ifPassing : NOTICES.broken, message);
    }
};

const claimOf = ({ key, claimId }) => ({ proof: toBase64(proofOf(key)), claimId });

// If this never gets through, the server destroys the ciphertext when the claim runs out.
const destroy = (id, claimId) =>
    api.destroyLink(id, { claimId }).catch((error) => {
        if (isPassing(error)) {
            setTimeout(destroy, DESTROY_RETRY_MS, id, claimId);
        }
    });

const unseal = (ciphertext, key) => {
    try {
        return openLink(cipher, fromBase64(ciphertext), key);
    } catch {
        throw failure('tampered');
    }
};

const open = async (asked) => {
    const { ciphertext } = await api.openLink(asked.id, claimOf(asked));
    if (asked !== link) {
        return;
    }
    // Reader would wipe it unseen. The claim stands, so the next tap gets it again.
    if (document.hidden) {
        return show(NOTICES.unanswered);
    }
    const text = unseal(ciphertext, asked.key);
    asked.key.fill(0);
    link = null;
    forgetLink();
    destroy(asked.id, asked.claimId);
    byId('notice').hidden = true;
    closeReader = showReader(text, () => {
        closeReader = null;
        show(NOTICES.read);
    });
};

const arrive = () => {
    closeReader?.();
    link = null;
    show(NOTICES.checking);
    try {
        link = takeLink();
    } catch (error) {
        return showFailure(error);
    }
    const asked = link;
    api.checkLink(asked.id, claimOf(asked)).then(
        () => asked === link && show(NOTICES.sealed),
        (error) => asked === link && showFailure(error, NOTICES.sealed),
    );
};

// Only a person's own tap claims the link: a preview or a scanner may run this script, and click.
button.addEventListener('click', ({ isTrusted }) => {
    if (isTrusted && button.ariaBusy !== 'true') {
        const asked = link;
        button.ariaBusy = 'true';
        open(asked).catch((error) => asked === link && showFailure(error, NOTICES.unanswered));
    }
});
// The same link entered again in this tab differs only in its fragment, and so loads no new page.
window.addEventListener('hashchange', arrive);
arrive();
