import { formatLink, parseLink } from '@mayfly/protocol/links';
import { Refusal } from '@mayfly/protocol/refusals';
import { v4 as newId } from 'uuid';

// Until the link is used, its key and claim are in this tab's history state, which lasts no longer
// than the address would have. So a reload loses neither an unopened link nor a lost reply.

const pathOf = ({ id }) => `/l/${id}`;

/** The link that this tab was sent to, with its claim. Takes the key out of the address bar. */
export const takeLink = () => {
    const kept = history.state;
    if (kept?.used && !location.hash) {
        throw new Refusal('gone');
    }
    try {
        const link = parseLink(kept?.link && !location.hash ? kept.link : location.href);
        const claimId = kept?.claimId ?? newId();
        const path = pathOf(link) + (location.search === '?embedded' ? location.search : '');
        history.replaceState({ link: formatLink('', link), claimId }, '', path);
        return { ...link, claimId };
    } catch (error) {
        // Most of a key is as good as all of it.
        history.replaceState(null, '', location.pathname.split('%')[0]);
        throw error;
    }
};

export const forgetLink = () => history.replaceState({ used: true }, '');
