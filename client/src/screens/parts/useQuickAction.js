import { explain } from './explain.js';
import { useSnackbar } from './Snackbar.jsx';
import { useAction } from './useAction.js';

/** `useAction` for a control with no room beside it: a failure goes to the snackbar. */
export const useQuickAction = (action) => {
    const say = useSnackbar();
    return useAction(async (...values) => {
        try {
            await action(...values);
        } catch (error) {
            say(explain(error));
            throw error;
        }
    });
};
