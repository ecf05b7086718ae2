import {memo, useCallback, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {TabStrip} from '#app/components/controls/TabStrip.js';
import {Divider} from '#app/components/layout/Divider.js';
import {ScrollRow} from '#app/components/layout/ScrollRow.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

const TAB_OPTIONS = [
    {value: 'overview', label: 'Overview'},
    {value: 'skills', label: 'Skills'},
    {value: 'builds', label: 'Builds'},
    {value: 'guides', label: 'Guides'},
    {value: 'lore', label: 'Lore'},
    {value: 'myStats', label: 'My Stats'},
];

/** The six sub-tabs. Where they do not fit, the row scrolls to the half that has the selected tab. */
export const HeroTabs = memo(function HeroTabs({value, onChange}) {
    const {colors, isMotionReduced} = useTheme();
    const rowRef = useRef(null);
    const isInSecondHalf = TAB_OPTIONS.findIndex((option) => option.value === value) >= TAB_OPTIONS.length / 2;

    const revealSelectedTab = useCallback(() => {
        if (isInSecondHalf) {
            rowRef.current?.scrollToEnd({animated: !isMotionReduced});
        } else {
            rowRef.current?.scrollTo({x: 0, animated: !isMotionReduced});
        }
    }, [isInSecondHalf, isMotionReduced]);

    useEffect(revealSelectedTab, [revealSelectedTab, value]);

    return (
        <View style={{backgroundColor: colors.background}}>
            <ScrollRow contentContainerStyle={styles.fullWidth} onContentSizeChange={revealSelectedTab} ref={rowRef}>
                <TabStrip onChange={onChange} options={TAB_OPTIONS} style={styles.fullWidth} value={value} />
            </ScrollRow>
            <Divider />
        </View>
    );
});

const styles = StyleSheet.create({
    fullWidth: {flexGrow: 1},
});
