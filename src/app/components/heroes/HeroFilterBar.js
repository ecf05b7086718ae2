import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {ChipGroup} from '../controls/ChipGroup.js';
import {LANE_FILTER_OPTIONS, ROLE_FILTER_OPTIONS} from '../controls/options.js';
import {SearchField} from '../controls/SearchField.js';

export const EMPTY_HERO_FILTER = {query: '', role: null, lane: null};

/** The search field and the role and lane chips. `onChange` is the state setter of `filter`. `accessory` appears beside the search field. */
export function HeroFilterBar({filter, onChange, accessory, areChipsHidden = false}) {
    const selectRole = useCallback((role) => onChange((currentFilter) => ({...currentFilter, role})), [onChange]);
    const selectLane = useCallback((lane) => onChange((currentFilter) => ({...currentFilter, lane})), [onChange]);

    return (
        <View style={styles.bar}>
            <View style={styles.searchRow}>
                <SearchField
                    label="Search heroes"
                    onChange={(query) => onChange({...filter, query})}
                    style={styles.search}
                    testID="hero-search-input"
                    value={filter.query}
                />
                {accessory}
            </View>
            {!areChipsHidden && <ChipGroup label="Role" onChange={selectRole} options={ROLE_FILTER_OPTIONS} value={filter.role} />}
            {!areChipsHidden && <ChipGroup label="Lane" onChange={selectLane} options={LANE_FILTER_OPTIONS} value={filter.lane} />}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {paddingBottom: SPACING.xs},
    searchRow: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs},
    search: {flex: 1},
});
