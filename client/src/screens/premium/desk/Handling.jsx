import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../parts/Avatar.jsx';
import { Button } from '../../parts/Button.jsx';
import { useMessenger } from '../../parts/messenger.jsx';
import { Sheet } from '../../parts/Overlay.jsx';
import { Row } from '../../parts/Row.jsx';
import { useQuickAction } from '../../parts/useQuickAction.js';
import { useStaff } from './staff.js';

/** Take, hand over and close. */
export const Handling = ({ ticket }) => {
    const { desk } = useMessenger().support;
    const { staff, myId, nameOf } = useStaff();
    const [choosing, setChoosing] = useState(false);
    const { assigneeId, status } = ticket;
    const isMine = assigneeId === myId;
    const close = useQuickAction(() => desk.close(ticket));
    const assign = useQuickAction((toId) => {
        setChoosing(false);
        return desk.assign(ticket, toId);
    });
    return (
        <View style={styles.buttons}>
            {!isMine && (
                <Button compact mode="text" busy={assign.busy} onPress={() => assign.run(myId)}>
                    {assigneeId ? 'Take over' : 'Take'}
                </Button>
            )}
            <Button compact mode="text" onPress={() => setChoosing(true)}>
                Hand over
            </Button>
            {status !== 'closed' && (isMine || !assigneeId) && (
                <Button compact mode="text" busy={close.busy} onPress={close.run}>
                    Close ticket
                </Button>
            )}
            {choosing && (
                <Sheet title="Hand over to" onDismiss={() => setChoosing(false)}>
                    {staff
                        .filter(({ id }) => id !== assigneeId)
                        .map(({ id, email }) => (
                            <Row
                                key={id}
                                plain
                                left={<Avatar id={id} name={nameOf(id)} size={32} />}
                                title={nameOf(id)}
                                detail={email}
                                onPress={() => assign.run(id)}
                            />
                        ))}
                    {assigneeId && (
                        <Row
                            plain
                            icon="tray-arrow-down"
                            title="Put back in the queue"
                            onPress={() => assign.run(null)}
                        />
                    )}
                </Sheet>
            )}
        </View>
    );
};

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 } });
