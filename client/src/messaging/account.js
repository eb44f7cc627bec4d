import { parse } from '@mayfly/protocol/fields';
import * as requests from '@mayfly/protocol/requests';

/** Signing in, the profile, the account's devices, and leaving. */
export const createAccount = (life, { connection, directory, keyring, sync, enter, wipe }) => {
    const { records, secrets, ports } = life;
    const { api, inTurn } = connection;
    const session = () => secrets.get('session');
    let leavingReason = 'removed';

    /** Safe to repeat, so a sign-in that was cut short is finished and makes no second device. */
    const registerDevice = async () => {
        const keys = await keyring.firstKeys();
        try {
            const { device } = await api.registerDevice({ ...keys, ...ports.deviceInfo });
            const { user } = await api.getProfile();
            await records.write({ account: { user }, registeredAs: ports.deviceInfo });
            await secrets.write({ session: { ...session(), deviceId: device.id } });
        } catch (error) {
            if (error.code !== 'too_many_devices') {
                throw error;
            }
            life.set({ phase: 'deviceLimit', user: (await api.getProfile()).user });
            return;
        }
        await enter();
    };

    // Senders are told how well this device protects messages, which an update can change.
    sync.onDone(async () => {
        if (JSON.stringify(records.get('registeredAs')) !== JSON.stringify(ports.deviceInfo)) {
            try {
                await api.registerDevice({ ...(await keyring.firstKeys()), ...ports.deviceInfo });
                await records.write({ registeredAs: ports.deviceInfo });
            } catch {
                // The next sync tries again.
            }
        }
    });

    /** The server closes the socket before it replies, and that must not look like a removal. */
    const leave = async (reason, request) => {
        leavingReason = reason;
        try {
            await request();
        } catch (error) {
            if (error.code !== 'unauthorized') {
                leavingReason = 'removed';
                throw error;
            }
        }
        await wipe(reason);
    };

    return {
        registerDevice,
        onUnauthorized: () => wipe(session()?.deviceId ? leavingReason : null),
        // A sign-in that never finished has nothing worth unlocking.
        onLocked: () => (session()?.deviceId ? life.set({ phase: 'locked' }) : wipe(null)),

        /** Resolves to the address in its clean form. */
        requestCode: async (typedEmail) => {
            const request = parse(requests.requestCode, { email: typedEmail });
            await api.requestCode(request);
            return request.email;
        },

        signIn: async (typedEmail, typedCode) => {
            const request = parse(requests.verifyCode, { email: typedEmail, code: typedCode });
            // A code works once, so the token that it bought is kept for another try.
            if (session()?.email !== request.email) {
                const { token } = await api.verifyCode(request);
                await secrets.write({ identity: null });
                await secrets.write({ session: { token, email: request.email } });
            }
            await registerDevice();
        },

        /** After the server was restored. The device keeps its keys, so no contact sees a change. */
        unlock: async (typedCode) => {
            await api.unlockDevice(parse(requests.unlockDevice, { code: typedCode }));
            connection.retryNow();
            await sync.now();
        },

        /** `changes` are `{displayName?, themeId?}`. */
        updateProfile: (changes) =>
            inTurn(async () => {
                const { user } = await api.updateProfile(parse(requests.updateProfile, changes));
                await directory.putUser(user);
            }),

        /** Removes another device. At the device limit, that also finishes signing in. */
        removeDevice: async (id) => {
            await api.removeDevice(id);
            await (session().deviceId ? sync.now() : registerDevice());
        },

        signOut: () =>
            leave(null, () => session()?.deviceId && api.removeDevice(session().deviceId)),

        /** Signing out with no server: the keys go now, and the device stays listed until removed. */
        eraseThisDevice: () => wipe(null),

        deleteAccount: () => leave('deleted', api.deleteAccount),
    };
};
