import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Mark } from '../parts/Mark.jsx';
import { Note } from '../parts/Note.jsx';

/** The frame of what comes before the app proper: the mark, a title, and one thing to do. */
export const Cover = ({ title, text, children }) => {
    const { colors } = useTheme();
    return (
        <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
                    <View style={styles.heading}>
                        <Mark size={104} />
                        {title ? (
                            <Text role="heading" variant="headlineMedium" style={styles.title}>
                                {title}
                            </Text>
                        ) : null}
                        {text ? (
                            <Note centered variant="bodyLarge">
                                {text}
                            </Note>
                        ) : null}
                    </View>
                    {children}
                </ScrollView>
            </KeyboardAvoidingView>
        </SafeAreaView>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    page: {
        flexGrow: 1,
        justifyContent: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: 420,
        padding: 24,
        gap: 14,
    },
    heading: { alignItems: 'center', gap: 8, marginBottom: 12 },
    title: { textAlign: 'center' },
});
