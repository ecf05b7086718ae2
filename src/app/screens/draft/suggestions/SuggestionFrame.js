import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

export const LANE_TAKEN_TAG = 'Lane taken';

/** The margins, separator and test id of a row in either tab. */
export function SuggestionFrame({heroId, children}) {
    const {colors} = useTheme();

    return (
        <View style={[styles.frame, {borderBottomColor: colors.border}]} testID={`suggestion-${heroId}`}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {borderBottomWidth: StyleSheet.hairlineWidth, paddingHorizontal: SCREEN_MARGIN},
});
