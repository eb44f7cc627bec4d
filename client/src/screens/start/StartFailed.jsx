import { Button } from '../parts/Button.jsx';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { Cover } from './Cover.jsx';

export const StartFailed = () => {
    const messenger = useMessenger();
    const error = useMessengerState((state) => state.startError);
    return (
        <Cover title="Mayfly could not start" text={error.message}>
            <Button onPress={() => messenger.start()}>Try again</Button>
            {error.code === 'secrets_lost' && (
                <Button mode="text" danger onPress={() => messenger.account.eraseThisDevice()}>
                    Erase and sign in again
                </Button>
            )}
        </Cover>
    );
};
