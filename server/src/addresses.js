import ipaddr from 'ipaddr.js';

const LOCAL_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

/** The kind of an IP address, which may be in a URL's brackets, or null for anything else. */
const rangeOf = (text = '') => {
    const address = text.replace(/^\[(.*)\]$/, '$1');
    return ipaddr.isValid(address) ? ipaddr.process(address).range() : null;
};

export const isLoopbackName = (name) =>
    /(^|\.)localhost$/.test(name) || rangeOf(name) === 'loopback';

/** An address or name that means something only on this machine or its local network. */
export const isLocalName = (name) =>
    isLoopbackName(name) || /\.local$/.test(name) || LOCAL_RANGES.includes(rangeOf(name));

/** What limits by address count: an IPv4 address, or the /64 that one IPv6 subscriber has. */
export const subscriberOf = (address = '') => {
    // Some proxies add the client's port, which changes with each connection.
    const bare = address.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
    if (!ipaddr.isValid(bare)) return 'unknown';
    const parsed = ipaddr.process(bare);
    return parsed.kind() === 'ipv4'
        ? parsed.toString()
        : `${new ipaddr.IPv6([...parsed.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
};
