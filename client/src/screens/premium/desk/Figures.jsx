import { FIRST_ANSWER_DAYS, FIRST_ANSWER_SAMPLE } from '@mayfly/protocol/support';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';

import { Note } from '../../parts/Note.jsx';
import { Failed, Loading } from '../../parts/States.jsx';
import { GUTTER } from '../../parts/themes.js';
import { useDeskState } from '../support/hooks.js';
import { formatSpan } from '../support/wording.js';

const KINDS = { priority: 'Priority', standard: 'Standard' };

export const Figures = () => {
    const { colors } = useTheme();
    const { summary, error } = useDeskState();
    if (!summary) {
        return error ? <Failed error={error} /> : <Loading />;
    }
    return (
        <View style={styles.figures}>
            <Text role="heading" variant="titleMedium">
                Time to first answer
            </Text>
            <View style={styles.cards}>
                {Object.entries(KINDS).map(([kind, label]) => {
                    const { count, inTime, medianMs } = summary.firstAnswer[kind];
                    return (
                        <View key={kind} style={[styles.card, { backgroundColor: colors.row }]}>
                            <Note variant="labelLarge">{label}</Note>
                            <Text variant="headlineSmall">
                                {count ? formatSpan(medianMs) : 'None yet'}
                            </Text>
                            <Note small>{`Due within ${formatSpan(summary.answerMs[kind])}`}</Note>
                            {count > 0 && <Note small>{`${inTime} of ${count} in time`}</Note>}
                        </View>
                    );
                })}
            </View>
            <Note small>
                {`The median of each kind's latest ${FIRST_ANSWER_SAMPLE} first answers in ${FIRST_ANSWER_DAYS} days.`}
            </Note>
        </View>
    );
};

const styles = StyleSheet.create({
    figures: { paddingHorizontal: GUTTER, gap: 12 },
    cards: { flexDirection: 'row', gap: 12 },
    card: { flex: 1, padding: 14, borderRadius: 12, gap: 2 },
});
