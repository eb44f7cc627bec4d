import { Empty } from '../../parts/States.jsx';

export const Unshown = ({ what }) => (
    <Empty icon="alert-circle-outline" title={`This device cannot show this ${what}`}>
        Ask the sender to send it again in another form.
    </Empty>
);
