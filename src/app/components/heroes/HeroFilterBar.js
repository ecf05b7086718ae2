import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {ChipGroup} from '../controls/ChipGroup.js';
import {LANE_FILTER_OPTIONS, ROLE_FILTER_OPTIONS} from '../controls/options.js';
import {SearchField} from '../controls/SearchField.js';

export const EMPTY_HERO_FILTER = {query: '', role: null, lane: null};

/** The search field and the role and lane chips. `accessory` appears beside the search field. */
export const HeroFilterBar = memo(function HeroFilterBar({filter, onChange, accessory, areChipsHidden = false}) {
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
            {!areChipsHidden && <ChipGroup label="Role" onChange={(role) => onChange({...filter, role})} options={ROLE_FILTER_OPTIONS} value={filter.role} />}
            {!areChipsHidden && <ChipGroup label="Lane" onChange={(lane) => onChange({...filter, lane})} options={LANE_FILTER_OPTIONS} value={filter.lane} />}
        </View>
    );
});

const styles = StyleSheet.create({
    bar: {paddingBottom: SPACING.xs},
    searchRow: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs},
    search: {flex: 1},
});
