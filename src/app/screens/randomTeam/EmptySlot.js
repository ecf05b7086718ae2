import Dices from 'lucide-react-native/icons/dices';
import {StyleSheet, View} from 'react-native';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {tintColor} from '#app/theme/colors.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';

export function EmptySlot({lane, layout: {portraitSize, padding, minHeight, captionStyle}, testID}) {
    const {colors} = useTheme();

    return (
        <View accessible style={[styles.slot, {borderColor: tintColor(colors.textSecondary, 0.4), minHeight}]} testID={testID}>
            <View style={[styles.picture, {backgroundColor: colors.surfaceRaised, height: portraitSize, margin: padding, width: portraitSize}]}>
                <Icon color="textSecondary" icon={Dices} />
            </View>
            <View style={styles.text}>
                {lane !== null && (
                    <Text color="textSecondary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} style={captionStyle}>
                        {lane}
                    </Text>
                )}
                <Text color="textSecondary" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} variant="caption">
                    Not rolled yet
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    slot: {alignItems: 'center', borderRadius: RADIUS.card, borderStyle: 'dashed', borderWidth: 1, flexDirection: 'row'},
    picture: {alignItems: 'center', borderRadius: RADIUS.control, justifyContent: 'center'},
    text: {flex: 1, paddingLeft: SPACING.xxs},
});
