import { createReferenceCipher } from '@mayfly/protocol/sealing/cipher';

import { createRequester } from '../../client/src/network/http.js';
import { createLinksApi } from '../../client/src/network/linksApi.js';

export const byId = (id) => document.getElementById(id);

/** Sets up what both pages share, and gives what their rules need. */
export const startPage = () => {
    // The app and the extensions draw a header of their own.
    byId('header').hidden = new URLSearchParams(location.search).has('embedded');
    const serverUrl = location.origin;
    return {
        serverUrl,
        api: createLinksApi(
            createRequester({ serverUrl, getToken: () => null, onRefusal: () => {} }),
        ),
        cipher: createReferenceCipher(),
    };
};
