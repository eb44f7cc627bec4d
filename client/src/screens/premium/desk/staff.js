import { useMessengerState } from '../../parts/messenger.jsx';
import { isolated } from '../../parts/words.js';
import { useDeskState } from '../support/hooks.js';

const NOBODY = [];

export const nameOfAccount = ({ displayName, email }) => isolated(displayName ?? email);

/** The staff, the id of the one at this desk, and `nameOf(staffId)`. */
export const useStaff = () => {
    const myId = useMessengerState(({ user }) => user.id);
    const staff = useDeskState(({ summary }) => summary?.staff ?? NOBODY);
    const nameOf = (staffId) => {
        const member = staff.find(({ id }) => id === staffId);
        return member ? nameOfAccount(member) : 'Former staff';
    };
    return { staff, myId, nameOf };
};
