import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {Text} from '../Text.js';

/** The title of a bottom tab. `children` appear at the right. */
export function TabHeader({title, children}) {
    return (
        <View style={styles.header}>
            <Text role="heading" style={styles.title} variant="tabTitle">
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm, minHeight: TOUCH_TARGET, paddingHorizontal: SCREEN_MARGIN},
    title: {flexGrow: 1},
});
