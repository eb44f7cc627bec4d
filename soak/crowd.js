import { signIn, startDirect, startGroup } from '../testing/people.js';
import { setPlan } from '../testing/wire-storage.js';

const GROUP_SIZE = 4;
// Every third person also has a desktop, so that two devices race for each of their messages.
const DESKTOP_EVERY = 3;

/** Premium people on real clients, spread over `servers`, each in two direct chats and a group. */
export const gatherCrowd = async (servers, size) => {
    const serverFor = (index) => servers[index % servers.length];
    const people = await Promise.all(
        Array.from({ length: size }, async (_, index) => {
            const phone = await signIn(serverFor(index));
            await setPlan(serverFor(index), phone.id);
            const devices = [phone];
            if (index % DESKTOP_EVERY === 0) {
                devices.push(
                    await signIn(serverFor(index + 1), { email: phone.email, platform: 'desktop' }),
                );
            }
            return { id: phone.id, phone, devices };
        }),
    );

    const chats = [];
    for (const [index, person] of people.entries()) {
        const next = people[(index + 1) % size];
        chats.push({ id: await startDirect(person.phone, next.phone), members: [person, next] });
        if (index % GROUP_SIZE === 0 && index + GROUP_SIZE <= size) {
            const members = people.slice(index, index + GROUP_SIZE);
            const others = members.slice(1).map(({ phone }) => phone);
            chats.push({ id: await startGroup(person.phone, others), members });
        }
    }

    const devices = people.flatMap((person) => person.devices);
    await Promise.all(devices.map((device) => device.settle().then(device.acceptNewDevices)));
    return { chats, devices };
};
