import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Holds its children above the bottom inset or the keyboard, and lets touches through.
 * It must stay mounted, because a KeyboardAvoidingView does not detect a keyboard that is already open.
 */
export function ToastLayer({children}) {
    const insets = useSafeAreaInsets();

    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.layer, {bottom: insets.bottom}]} testID="toast-layer">
            {children}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    layer: {justifyContent: 'flex-end', left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0, top: 0},
});
