import { Page } from './parts/Page.jsx';
import { Row, Section } from './parts/Row.jsx';

const PROTECTED = [
    {
        icon: 'lock-outline',
        title: 'Sealed on your device',
        detail: 'Only the devices of the people you write to can open a message. The server cannot.',
    },
    {
        icon: 'numeric-1-circle-outline',
        title: 'Read once, then gone',
        detail: 'Opening a message erases its key. One that nobody opens goes after 30 days.',
    },
    {
        icon: 'cellphone-screenshot',
        title: 'Hidden from screenshots on phones',
        detail: 'The phone app blocks screenshots and recordings. On an iPhone it also tells the sender of an attempt.',
    },
    {
        icon: 'key-outline',
        title: 'No device joins unannounced',
        detail: 'When someone adds a device, you are told before anything is sealed for it or opened from it.',
    },
];

const NOT_PROTECTED = [
    {
        icon: 'monitor',
        title: 'Screenshots in a browser',
        detail: 'A browser cannot block them. There, a message is masked and shows one line at a time.',
    },
    {
        icon: 'camera-outline',
        title: 'A reader who wants a copy',
        detail: 'A second camera or a modified app can keep what it is shown. Write to people you trust.',
    },
    {
        icon: 'server-outline',
        title: 'Who writes to whom',
        detail: 'The server sees names, e-mail addresses, groups, times, and the kind and rough size of each message.',
    },
    {
        icon: 'cellphone-remove',
        title: 'A lost device',
        detail: 'Whoever can unlock it can open what is waiting there. Remove it under Devices. Messages sealed only for it cannot be recovered.',
    },
];

const toRow = (fact) => <Row key={fact.title} {...fact} />;

export const Protection = () => (
    <Page title="What Mayfly protects" layout="rows">
        <Section title="What it does">{PROTECTED.map(toRow)}</Section>
        <Section title="What it cannot protect">{NOT_PROTECTED.map(toRow)}</Section>
    </Page>
);
