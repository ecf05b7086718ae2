import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {RADIUS, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Icon} from '../Icon.js';
import {Sheet} from '../overlays/Sheet.js';
import {Text} from '../Text.js';
import {MenuRow} from './MenuRow.js';
import {Touchable} from './Touchable.js';

/** A button that opens its `options`, a list of `{value, label}`, in a sheet titled `label`. */
export function Dropdown({label, icon, options, value, onChange, testID}) {
    const {colors} = useTheme();
    const isCompact = useIsCompact();
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find((option) => option.value === value);

    function selectOption(option) {
        setIsOpen(false);
        onChange(option.value);
    }

    return (
        <>
            <Touchable
                aria-expanded={isOpen}
                aria-label={`${label}: ${selectedOption.label}`}
                onPress={() => setIsOpen(true)}
                style={styles.target}
                testID={testID}>
                <View style={[styles.field, {backgroundColor: colors.surface, borderColor: colors.border}]}>
                    {icon && !isCompact && <Icon color="accent" icon={icon} size={16} />}
                    <Text variant={isCompact ? 'detailEmphasis' : 'control'}>{selectedOption.label}</Text>
                    <Icon color="textSecondary" icon={ChevronDown} size={16} />
                </View>
            </Touchable>
            {isOpen && (
                <Sheet onClose={() => setIsOpen(false)} title={label}>
                    {options.map((option) => (
                        <MenuRow
                            accessory={option === selectedOption && <Icon color="accent" icon={Check} />}
                            aria-checked={option === selectedOption}
                            color={option === selectedOption ? 'accent' : undefined}
                            key={option.label}
                            label={option.label}
                            onPress={() => selectOption(option)}
                            role="radio"
                        />
                    ))}
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    target: {justifyContent: 'center', minHeight: TOUCH_TARGET},
    field: {alignItems: 'center', borderRadius: RADIUS.control, borderWidth: 1, flexDirection: 'row', gap: 5, minHeight: 36, paddingHorizontal: SPACING.sm},
});
