import { Button } from '../parts/Button.jsx';
import { Look } from '../parts/Look.jsx';
import { Cover } from './Cover.jsx';
import { ChooseServer } from './ServerAddress.jsx';

const Elsewhere = ({ onLaunch }) => (
    <Cover
        title="Mayfly is open in another tab"
        text="It runs in one tab at a time, so that each message opens only once."
    >
        <Button onPress={() => onLaunch({ takeOver: true })}>Use here</Button>
    </Cover>
);

const Insecure = () => (
    <Cover
        title="This address is not secure"
        text="Mayfly needs HTTPS, or localhost, to keep your keys safe. Open it at an address that starts with https://."
    />
);

const Broken = ({ onLaunch }) => (
    <Cover title="Mayfly could not start" text="This device's storage could not be opened.">
        <Button onPress={() => onLaunch()}>Try again</Button>
    </Cover>
);

const STAGES = {
    loading: () => <Cover />,
    needsServer: ({ onChangeServer }) => <ChooseServer onSave={onChangeServer} />,
    elsewhere: Elsewhere,
    insecure: Insecure,
    failed: Broken,
};

/** What shows while there is no messenger. */
export const Startup = ({ stage, ...props }) => {
    const Stage = STAGES[stage];
    return (
        <Look>
            <Stage {...props} />
        </Look>
    );
};
