import { useCallback, useEffect, useRef, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { claimActiveTab } from './device/activeTab';
import { loadPorts } from './device/ports';
import { log } from './logger';
import { createMessenger } from './messaging/messenger';
import { createNetwork, requireServerAt } from './network/network';
import { Screens } from './screens/Screens';
import { Startup } from './screens/start/Startup';
import { DEFAULT_SERVER_URL } from './settings';
import { serverAddress } from './storage/serverAddress';

/** Resolves to `{messenger}`, not yet started, or to the `stage` that stands in its way. */
const prepare = async (tabOptions) => {
    const tab = await claimActiveTab(tabOptions);
    if (tab !== 'active') {
        return { stage: tab };
    }
    const serverUrl = (await serverAddress.load()) ?? DEFAULT_SERVER_URL;
    if (!serverUrl) {
        return { stage: 'needsServer' };
    }
    const ports = await loadPorts({ serverUrl });
    return { messenger: createMessenger({ ...ports, network: createNetwork({ serverUrl }) }) };
};

export const App = () => {
    const [{ stage, messenger }, setLaunch] = useState({ stage: 'loading' });
    const running = useRef(null);

    const launch = useCallback(async ({ takeOver } = {}) => {
        const onLost = () => {
            // At once, not at the next draw: the other tab is already using the keys.
            running.current?.stop();
            setLaunch({ stage: 'elsewhere' });
        };
        try {
            setLaunch(await prepare({ takeOver, onLost }));
        } catch (error) {
            log.error('Mayfly could not start', error);
            setLaunch({ stage: 'failed' });
        }
    }, []);

    useEffect(() => {
        launch();
    }, [launch]);

    useEffect(() => {
        running.current = messenger;
        messenger?.start();
        return messenger?.stop;
    }, [messenger]);

    const changeServer = async (url) => {
        await requireServerAt(url);
        // A half-finished sign-in holds a token that the next server must not see.
        await messenger?.account.eraseThisDevice();
        await serverAddress.save(url);
        await launch();
    };
    const onChangeServer = serverAddress.canChange ? changeServer : null;

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                {messenger ? (
                    <Screens messenger={messenger} onChangeServer={onChangeServer} />
                ) : (
                    <Startup stage={stage} onLaunch={launch} onChangeServer={onChangeServer} />
                )}
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};
