import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Caption} from '#app/components/Caption.js';
import {InfoButton} from '#app/components/overlays/InfoButton.js';
import {Text} from '#app/components/Text.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

const EXPLANATION =
    'A score is how many points a hero’s win rate moves against an enemy or beside an ally: +2.00 turns 50% into 52%. ' +
    'The big number is the average of the small ones, where – means no data and counts as 0, and * marks fewer than 100 matches. ' +
    'Until you add a hero to that side, the tab lists the highest win rates.';

export const ListHeading = memo(function ListHeading({label, caption}) {
    return (
        <View style={styles.heading}>
            <Text color="textSecondary" role="heading" variant="sectionLabel">
                {label}
            </Text>
            <InfoButton explanation={EXPLANATION} title="How scores work" />
            <View style={styles.caption}>
                <Caption>{caption}</Caption>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    heading: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.md, zIndex: 1},
    // The info button's touch target extends under the caption.
    caption: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end', pointerEvents: 'none'},
});
