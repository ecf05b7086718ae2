import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {Caption} from '#app/components/Caption.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {TierBadge} from '#app/components/heroes/TierBadge.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {formatCalendarDate} from '#core/format/dates.js';
import {formatLane} from '#core/heroDetail/heroContent.js';
import {buildMetaRows} from '#core/meta/metaRows.js';
import {useMaxNameFontScale} from '../useMaxNameFontScale.js';
import {HeroRates} from './HeroRates.js';

export function getHeaderPortraitSize(isCompact) {
    return isCompact ? 76 : 96;
}

/** `stats` holds the MetaStat rows for `filterLabel`, and is null unless `status` is `ready`. */
export const HeroHeader = memo(function HeroHeader({hero, stats, status, filterLabel}) {
    const isCompact = useIsCompact();
    const maxNameFontScale = useMaxNameFontScale();
    const [metaRow] = stats === null ? [] : buildMetaRows({heroes: [hero], stats});

    return (
        <View style={styles.header} testID="hero-header">
            <View style={styles.identity}>
                <HeroPortrait hero={hero} size={getHeaderPortraitSize(isCompact)} />
                <View style={styles.text}>
                    <Text maxFontSizeMultiplier={maxNameFontScale} role="heading" variant={isCompact ? 'tabTitle' : 'heroName'}>
                        {hero.name}
                    </Text>
                    <View style={styles.badges}>
                        {[...hero.roles, ...hero.lanes.map(formatLane)].map((label) => (
                            <Badge isTinted key={label} label={label} />
                        ))}
                        {metaRow?.tier && <TierBadge tier={metaRow.tier} />}
                    </View>
                    {hero.releaseDate !== null && <Caption style={styles.releaseDate}>Released {formatCalendarDate(hero.releaseDate)}</Caption>}
                </View>
            </View>
            <HeroRates filterLabel={filterLabel} metaRow={metaRow} status={status} />
        </View>
    );
});

const styles = StyleSheet.create({
    header: {gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs},
    identity: {alignItems: 'center', flexDirection: 'row', gap: SPACING.lg},
    text: {flex: 1},
    badges: {alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xxs},
    releaseDate: {marginTop: 6},
});
