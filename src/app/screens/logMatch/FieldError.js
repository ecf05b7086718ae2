import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {StyleSheet, View} from 'react-native';
import {Icon} from '#app/components/Icon.js';
import {Text} from '#app/components/Text.js';
import {useIsCompact} from '#app/hooks/useIsCompact.js';

/** Renders nothing without a `message`. */
export function FieldError({message}) {
    const isCompact = useIsCompact();

    if (message === undefined) {
        return null;
    }

    return (
        <View style={styles.error} testID="field-error">
            <Icon color="negative" icon={CircleAlert} size={15} />
            <Text color="negative" style={styles.message} textBreakStrategy="balanced" variant={isCompact ? 'caption' : 'detail'}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    error: {alignItems: 'center', flexDirection: 'row', gap: 6},
    message: {flex: 1},
});
