import { Component } from 'react';

import { log } from '../../logger.js';
import { Button } from '../parts/Button.jsx';
import { Cover } from './Cover.jsx';

/** Stands in for screens that threw, so that the user has a way on. The outbox keeps running. */
export class CrashGuard extends Component {
    state = { crashed: false };

    static getDerivedStateFromError() {
        return { crashed: true };
    }

    componentDidCatch(error) {
        log.error('A screen could not be drawn', error);
    }

    render() {
        return this.state.crashed ? (
            <Cover title="Something went wrong" text="Your sealed messages are still here.">
                <Button onPress={() => this.setState({ crashed: false })}>Start again</Button>
            </Cover>
        ) : (
            this.props.children
        );
    }
}
