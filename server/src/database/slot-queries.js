// Filters on a message's slots, in the shape that its index can answer.

export const withSlot = (conditions) => ({ slots: { $elemMatch: conditions } });

/** Messages of which one of these devices still has the envelope. */
export const liveSlots = (deviceIds, conditions) =>
    withSlot({
        deviceId: { $in: deviceIds },
        state: { $in: ['sealed', 'claimed'] },
        endedAt: null,
        ...conditions,
    });

/** Find options: of each message, only its id and this device's slot. */
export const slotsOfDevice = (deviceId) => ({ projection: withSlot({ deviceId }) });
