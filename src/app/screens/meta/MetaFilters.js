import Crown from 'lucide-react-native/icons/crown';
import Globe from 'lucide-react-native/icons/globe';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {DropdownRow} from '#app/components/controls/DropdownRow.js';
import {createOptions, LANE_FILTER_OPTIONS, RANK_OPTIONS, RATE_OPTIONS} from '#app/components/controls/options.js';
import {SegmentedControl} from '#app/components/controls/SegmentedControl.js';
import {MyHeroesChip} from '#app/components/heroes/MyHeroesChip.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {GLOBAL_REGION} from '#core/feed/enums.js';

/** `regions` is null until it has loaded. The selected region stays an option even when the feed no longer lists it. */
export const MetaFilters = memo(function MetaFilters({filters, regions, onChange}) {
    const regionOptions = createOptions([...new Set([GLOBAL_REGION, ...(regions ?? []), filters.region])]);

    return (
        <>
            <DropdownRow
                dropdowns={[
                    {label: 'Rank', icon: Crown, options: RANK_OPTIONS, value: filters.rank, onChange: (rank) => onChange({rank})},
                    {label: 'Region', icon: Globe, options: regionOptions, value: filters.region, onChange: (region) => onChange({region})},
                    {label: 'Lane', options: LANE_FILTER_OPTIONS, value: filters.lane, onChange: (lane) => onChange({lane})},
                ]}
            />
            <View style={styles.sortRow}>
                <SegmentedControl
                    label="Sort by"
                    onChange={(sortKey) => onChange({sortKey})}
                    options={RATE_OPTIONS}
                    style={styles.sort}
                    value={filters.sortKey}
                />
                <MyHeroesChip isSelected={filters.isMyHeroesOnly} onChange={(isMyHeroesOnly) => onChange({isMyHeroesOnly})} />
            </View>
        </>
    );
});

const styles = StyleSheet.create({
    sortRow: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
    sort: {flex: 1},
});
