import {View} from 'react-native';
import {RADIUS} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';

export function SkeletonBlock({width, height, radius = RADIUS.badge}) {
    const {colors} = useTheme();

    return <View style={{backgroundColor: colors.border, borderRadius: radius, height, width}} />;
}
