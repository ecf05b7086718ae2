import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {TabStrip} from '#app/components/controls/TabStrip.js';
import {MyHeroesChip} from '#app/components/heroes/MyHeroesChip.js';
import {Divider} from '#app/components/layout/Divider.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

const TAB_OPTIONS = [
    {value: 'counter', label: 'Counters'},
    {value: 'synergy', label: 'Synergy'},
];

export const SuggestionTabs = memo(function SuggestionTabs({relation, isMyHeroesOnly, onChange}) {
    return (
        <>
            <View style={styles.row}>
                <TabStrip onChange={(value) => onChange({relation: value})} options={TAB_OPTIONS} style={styles.tabs} value={relation} />
                <MyHeroesChip isSelected={isMyHeroesOnly} onChange={(value) => onChange({isMyHeroesOnly: value})} />
            </View>
            <Divider />
        </>
    );
});

const styles = StyleSheet.create({
    // With large text the chip wraps above the tabs, which stay on the divider.
    row: {flexDirection: 'row', flexWrap: 'wrap-reverse', justifyContent: 'flex-end', paddingRight: SCREEN_MARGIN, paddingTop: SPACING.xs},
    tabs: {flexGrow: 1},
});
