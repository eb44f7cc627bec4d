import { selectMe } from '../../messaging/views/people.js';
import { Banner } from '../parts/Banner.jsx';
import { deviceKind } from '../parts/kinds.js';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { useQuickAction } from '../parts/useQuickAction.js';
import { isolated, listed } from '../parts/words.js';

const kindsOf = (devices) => devices.map((device) => deviceKind(device).name).join(', ');

const describe = (people) => {
    const devices = people.flatMap(({ newDevices }) => newDevices);
    const names = listed(people.map(({ name }) => isolated(name)));
    const what = devices.length > 1 ? 'new devices' : `a new device (${kindsOf(devices)})`;
    const wasVerified = people.some(({ verification }) => verification === 'changed');
    const advice = wasVerified ? 'The fingerprint that you verified has changed. ' : '';
    return `${names} signed in on ${what}. ${advice}Messages wait until you accept.`;
};

const useAccept = (people) => {
    const messenger = useMessenger();
    const { run, busy } = useQuickAction(() =>
        Promise.all(people.map(({ id, newDevices }) => messenger.trust.accept(id, newDevices))),
    );
    return { onPress: run, busy };
};

/** Announces other people's unaccepted devices. `people` are `{id, name, newDevices, verification}`. */
export const NewDevices = ({ people, onReview }) => {
    const accept = useAccept(people);
    return people.length === 0 ? null : (
        <Banner
            flush
            tone="warning"
            icon="key-alert-outline"
            action={{ label: 'Accept', ...accept }}
            otherAction={onReview && { label: 'Review', onPress: onReview }}
        >
            {describe(people)}
        </Banner>
    );
};

/** Announces a device on the user's own account that this one has not been shown. */
export const OwnNewDevices = ({ onReview }) => {
    const me = useMessengerState(selectMe);
    const accept = useAccept([me]);
    const { newDevices } = me;
    const what = newDevices.length > 1 ? 'New devices' : 'A new device';
    // A device that has been removed is sealed to no more, but its sign-in is still worth knowing of.
    const isRemoved = newDevices.every(({ listed: isListed }) => !isListed);
    const advice = isRemoved ? 'That access has since ended.' : 'If that was not you, remove it.';
    return newDevices.length === 0 ? null : (
        <Banner
            flush
            tone="warning"
            icon="key-alert-outline"
            action={{ label: isRemoved ? 'OK' : 'That was me', ...accept }}
            otherAction={onReview && !isRemoved && { label: 'Review', onPress: onReview }}
        >
            {`${what} (${kindsOf(newDevices)}) signed in to your account. ${advice}`}
        </Banner>
    );
};
