import { openSettings } from '../../device/permissions';
import { Problem } from '../parts/Banner.jsx';

/** Says why, and leads to the system's settings if a permission is the reason. */
export const AttachProblem = ({ error }) => (
    <Problem
        error={error}
        action={
            error?.code === 'permission_denied' &&
            openSettings && { label: 'Open Settings', onPress: openSettings }
        }
    />
);
