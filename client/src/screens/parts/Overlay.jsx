import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Problem } from './Banner.jsx';
import { Button, IconButton } from './Button.jsx';
import { Note } from './Note.jsx';
import { GUTTER } from './themes.js';
import { useAction } from './useAction.js';

// React Native's Modal, unlike Paper's, keeps keyboard focus inside and closes on Escape.
const Overlay = ({ title, onDismiss, onBackdrop, placement, panel, children }) => {
    const { colors } = useTheme();
    const { top } = useSafeAreaInsets();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={onDismiss}
        >
            <KeyboardAvoidingView
                behavior="padding"
                style={[
                    styles.overlay,
                    placement,
                    { backgroundColor: colors.backdrop, paddingTop: top + GUTTER },
                ]}
            >
                <View style={[styles.panel, panel, { backgroundColor: colors.surface }]}>
                    {children}
                </View>
                <Pressable aria-hidden tabIndex={-1} onPress={onBackdrop} style={styles.backdrop} />
            </KeyboardAvoidingView>
        </Modal>
    );
};

/** A bottom sheet. It is open while it is rendered. Its children run edge to edge. */
export const Sheet = ({ title, onDismiss, children }) => {
    const { bottom } = useSafeAreaInsets();
    return (
        <Overlay
            title={title}
            onDismiss={onDismiss}
            onBackdrop={onDismiss}
            placement={styles.atBottom}
            panel={styles.sheet}
        >
            <View style={styles.sheetHeader}>
                <Text role="heading" variant="titleMedium" style={styles.sheetTitle}>
                    {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onDismiss} />
            </View>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: bottom + GUTTER }}
            >
                {children}
            </ScrollView>
        </Overlay>
    );
};

/** A question with `actions` under it. It is open while it is rendered. A stray tap leaves it open. */
export const Dialog = ({ title, onDismiss, actions, children }) => (
    <Overlay title={title} onDismiss={onDismiss} placement={styles.inMiddle} panel={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.dialogBody}>
            <Text role="heading" variant="titleLarge" style={styles.dialogTitle}>
                {title}
            </Text>
            {children}
        </ScrollView>
        <View style={styles.actions}>{actions}</View>
    </Overlay>
);

/** Asks before `onConfirm`, waits for it, and stays open with the reason if it fails. */
export const Confirm = ({ title, text, label, danger, onConfirm, onDismiss, children }) => {
    const { run, busy, error } = useAction(async () => {
        await onConfirm();
        onDismiss();
    });
    const actions = (
        <>
            <Button mode="text" onPress={onDismiss}>
                Cancel
            </Button>
            <Button danger={danger} busy={busy} onPress={run}>
                {label}
            </Button>
        </>
    );
    return (
        <Dialog title={title} onDismiss={onDismiss} actions={actions}>
            {text ? <Note>{text}</Note> : null}
            {children}
            <Problem error={error} />
        </Dialog>
    );
};

const styles = StyleSheet.create({
    overlay: { flex: 1, alignItems: 'center' },
    // After the panel in the tree, so that focus starts in the panel; behind it on the screen.
    backdrop: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    panel: { zIndex: 1, flexShrink: 1, width: '100%', overflow: 'hidden' },
    atBottom: { justifyContent: 'flex-end' },
    inMiddle: { justifyContent: 'center', paddingHorizontal: GUTTER },
    sheet: { maxWidth: 560, borderTopLeftRadius: 20, borderTopRightRadius: 20 },
    sheetHeader: { flexDirection: 'row', alignItems: 'center', padding: 6, paddingLeft: GUTTER },
    sheetTitle: { flex: 1, fontSize: 17, textAlign: 'left' },
    dialog: { maxWidth: 400, borderRadius: 20, marginBottom: GUTTER },
    dialogBody: { padding: 20, paddingBottom: 8, gap: 12 },
    dialogTitle: { fontSize: 20, lineHeight: 26 },
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        gap: 8,
        padding: 20,
        paddingTop: 12,
    },
});
