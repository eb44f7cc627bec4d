import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { IconButton } from '../parts/Button.jsx';
import { ConnectionIcon } from '../parts/Connection.jsx';
import { useMessenger } from '../parts/messenger.jsx';
import { Sheet } from '../parts/Overlay.jsx';
import { Page } from '../parts/Page.jsx';
import { Figures } from './desk/Figures.jsx';
import { Queue } from './desk/Queue.jsx';
import { Workspace } from './desk/Workspace.jsx';
import { useDeskState } from './support/hooks.js';

// From this width, in points, the ticket opens beside the queue.
const TWO_PANES_FROM = 860;
const QUEUE_WIDTH = 400;

export const Desk = ({ navigation }) => {
    const { colors } = useTheme();
    const { desk } = useMessenger().support;
    const isWide = useWindowDimensions().width >= TWO_PANES_FROM;
    const selectedId = useDeskState((state) => state.selectedId);
    const [showsFigures, setShowsFigures] = useState(false);
    useEffect(() => desk.watch(), [desk]);

    const open = (ticketId) => {
        desk.select(ticketId);
        if (!isWide) {
            navigation.navigate('DeskTicket');
        }
    };
    const right = (
        <>
            <IconButton
                icon="chart-bar"
                label="Figures"
                iconColor={colors.onSurface}
                onPress={() => setShowsFigures(true)}
            />
            <ConnectionIcon />
        </>
    );
    return (
        <Page wide={isWide} title="Support desk" layout="fill" right={right}>
            <View style={styles.panes}>
                <View
                    style={
                        isWide
                            ? [styles.queue, { borderColor: colors.outlineVariant }]
                            : styles.rest
                    }
                >
                    <Queue selectedId={isWide && selectedId} onOpen={open} />
                </View>
                {isWide && (
                    <View style={styles.rest}>
                        {selectedId ? (
                            <Workspace />
                        ) : (
                            <View style={styles.idle}>
                                <Figures />
                            </View>
                        )}
                    </View>
                )}
            </View>
            {showsFigures && (
                <Sheet title="Figures" onDismiss={() => setShowsFigures(false)}>
                    <Figures />
                </Sheet>
            )}
        </Page>
    );
};

/** The selected ticket on a narrow screen. The desk stays live underneath it. */
export const DeskTicket = () => {
    const subject = useDeskState(({ ticket }) => ticket?.subject);
    return (
        <Page title="Ticket" subtitle={subject} layout="fill">
            <Workspace />
        </Page>
    );
};

const styles = StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    queue: { width: QUEUE_WIDTH, borderRightWidth: StyleSheet.hairlineWidth },
    rest: { flex: 1 },
    idle: { flex: 1, width: '100%', maxWidth: 560, alignSelf: 'center', justifyContent: 'center' },
});
