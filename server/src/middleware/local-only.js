import { Refusal } from '@mayfly/protocol/refusals';

import { isLocalName, isLoopbackName } from '../addresses.js';

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip|.*-(client|connecting)-ip)$/;
const REACH = {
    trial: { isNear: isLoopbackName, place: 'the computer that it runs on' },
    lan: { isNear: isLocalName, place: 'its local network' },
};

/**
 * Why a server that is only being tried turns a request away, or null. A tunnel or proxy would put
 * it on the internet; a foreign Host is a web page that has pointed its own name at this machine;
 * a foreign Origin is a web page calling it directly. React Native's WebSocket sends the server's
 * own address as its Origin, and so passes.
 */
export const refuseOutsider = ({ headers, socket }, mode) => {
    if (!REACH[mode]) return null;
    const { isNear, place } = REACH[mode];
    const target = URL.parse(`http://${headers.host ?? ''}`);
    const isInsider =
        isNear(socket.remoteAddress) &&
        isNear(target?.hostname) &&
        (headers.origin === undefined || URL.parse(headers.origin)?.host === target.host) &&
        !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
    return isInsider
        ? null
        : new Refusal(
              'forbidden',
              `This server is a trial, and answers only direct requests from ${place}.`,
          );
};
