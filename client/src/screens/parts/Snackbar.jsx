import { createContext, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { COLUMN_WIDTH } from './themes.js';

const SHOWN_MS = 5000;
// Clears the tab bar and the composer, in points.
const LIFT = 64;

const SnackbarContext = createContext(null);

/** Gives `say(text)`, for a passing remark that needs no answer. */
export const useSnackbar = () => useContext(SnackbarContext);

export const SnackbarHost = ({ children }) => {
    const [remark, setRemark] = useState({ count: 0, text: '', visible: false });
    const say = useCallback(
        (text) => setRemark(({ count }) => ({ count: count + 1, text, visible: true })),
        [],
    );
    return (
        <SnackbarContext value={say}>
            {children}
            <Snackbar
                key={remark.count}
                visible={remark.visible}
                duration={SHOWN_MS}
                onDismiss={() => setRemark((last) => ({ ...last, visible: false }))}
                wrapperStyle={styles.wrapper}
            >
                {remark.text}
            </Snackbar>
        </SnackbarContext>
    );
};

const styles = StyleSheet.create({
    wrapper: { bottom: LIFT, maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
