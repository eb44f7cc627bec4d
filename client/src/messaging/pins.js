import { fingerprintOf } from '@mayfly/protocol/sealing/fingerprint';

// The rules for one person's pins: a list of the device keys ever seen for them. In each,
//   accepted  it was there at first contact, or the user has since been shown it
//   listed    the server names it as a current device
//   retired   it was listed and no longer is. Its messages still open, but should it come back,
//             as a stolen phone might, it is new again
//   addedAt   when it was announced; absent for those of first contact
// Each function gives back the same list if nothing changed.

const sameKey = (a) => (b) => a.id === b.id && a.publicKey === b.publicKey;

const pinOf = ({ id, publicKey, platform = null }, listed) => ({ id, publicKey, platform, listed });

const update = (pins, change) => {
    const changed = pins.map(change);
    return changed.some((pin, index) => pin !== pins[index]) ? changed : pins;
};

/** Notes `devices` as seen: `listed` as current ones, or else merely as senders of a message. */
export const withSeen = (pins, devices, { listed, at }) => {
    if (pins.length === 0) {
        return devices.length === 0
            ? pins
            : devices.map((device) => ({ ...pinOf(device, listed), accepted: true }));
    }
    const announced = { accepted: false, addedAt: at };
    const known = update(pins, (pin) => {
        const device = listed && !pin.listed && devices.find(sameKey(pin));
        return device ? { ...(pin.retired ? announced : pin), ...pinOf(device, true) } : pin;
    });
    const unknown = devices.filter((device) => !pins.some(sameKey(device)));
    return unknown.length === 0
        ? known
        : [...known, ...unknown.map((device) => ({ ...pinOf(device, listed), ...announced }))];
};

/** Notes `devices` as all of the person's current ones. */
export const withDirectory = (pins, devices, at) =>
    update(withSeen(pins, devices, { listed: true, at }), (pin) =>
        pin.listed && !devices.some(sameKey(pin)) ? { ...pin, listed: false, retired: true } : pin,
    );

export const withAccepted = (pins, shown) =>
    update(pins, (pin) =>
        !pin.accepted && shown.some(sameKey(pin)) ? { ...pin, accepted: true } : pin,
    );

export const withVerified = (pins, verified) =>
    pins.map((pin) =>
        verified && pin.listed ? { ...pin, accepted: true, verified } : { ...pin, verified: false },
    );

export const isAccepted = (pins, device) => Boolean(pins.find(sameKey(device))?.accepted);

export const unaccepted = (pins) => pins.filter((pin) => !pin.accepted);

export const currentDevices = (pins) => pins.filter((pin) => pin.listed);

/** Covers every key that a message to this person could be sealed to. Null if there is none. */
export const fingerprint = (userId, pins) => {
    const devices = currentDevices(pins);
    return devices.length > 0 ? fingerprintOf(userId, devices) : null;
};

/** `verified`, `changed` since it was verified, or `unverified`. */
export const verification = (pins) => {
    if (!pins.some((pin) => pin.verified)) {
        return 'unverified';
    }
    const vouchedFor = pins.every((pin) => pin.verified || (pin.accepted && !pin.listed));
    return vouchedFor ? 'verified' : 'changed';
};
