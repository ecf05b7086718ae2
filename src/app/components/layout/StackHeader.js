import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {IconButton} from '../controls/IconButton.js';
import {Text} from '../Text.js';

/** The header of a stack screen, with a back arrow for `onBack` or a cross for `onClose`. `children` appear at the right. */
export function StackHeader({title, onBack, onClose, children}) {
    return (
        <View style={styles.header}>
            {onClose ? <IconButton icon={X} label="Close" onPress={onClose} /> : <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
            <View style={styles.title}>
                {title ? (
                    <Text numberOfLines={2} role="heading" variant="title">
                        {title}
                    </Text>
                ) : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, paddingLeft: SPACING.xs, paddingRight: SCREEN_MARGIN, paddingVertical: SPACING.xs},
    title: {flex: 1},
});
