import {StyleSheet} from 'react-native';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {Text} from '../Text.js';
import {SwitchIndicator} from './SwitchIndicator.js';
import {Touchable} from './Touchable.js';

/** A labelled switch. The whole row is the control. */
export function SwitchRow({label, value, onChange, ...touchableProps}) {
    const isCompact = useIsCompact();

    return (
        <Touchable aria-checked={value} aria-label={label} onPress={() => onChange(!value)} role="switch" style={styles.row} {...touchableProps}>
            <Text style={styles.label} variant={isCompact ? 'detail' : 'body'}>
                {label}
            </Text>
            <SwitchIndicator isOn={value} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, minHeight: TOUCH_TARGET, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs},
    label: {flex: 1},
});
