import { useStore } from 'zustand';

import { Navigation } from './Navigation.jsx';
import { DraftsProvider } from './parts/drafts.jsx';
import { Look } from './parts/Look.jsx';
import { MessengerProvider } from './parts/messenger.jsx';
import { Cover } from './start/Cover.jsx';
import { CrashGuard } from './start/CrashGuard.jsx';
import { ChangeServerContext } from './start/ServerAddress.jsx';
import { StartFailed } from './start/StartFailed.jsx';

const Phase = ({ phase }) => {
    if (phase === 'loading') {
        return <Cover />;
    }
    if (phase === 'failed') {
        return <StartFailed />;
    }
    // Signing out passes through `loading`, which takes the drafts with it.
    return (
        <DraftsProvider>
            <CrashGuard>
                <Navigation phase={phase} />
            </CrashGuard>
        </DraftsProvider>
    );
};

/** All that the user sees of a messenger. `onChangeServer` is absent where the server is fixed. */
export const Screens = ({ messenger, onChangeServer }) => {
    const phase = useStore(messenger.store, (state) => state.phase);
    const themeId = useStore(messenger.store, (state) => state.user?.themeId);
    return (
        <MessengerProvider messenger={messenger}>
            <ChangeServerContext value={onChangeServer}>
                <Look themeId={themeId}>
                    <Phase phase={phase} />
                </Look>
            </ChangeServerContext>
        </MessengerProvider>
    );
};
