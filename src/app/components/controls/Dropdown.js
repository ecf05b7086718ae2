import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Icon} from '../Icon.js';
import {Sheet} from '../overlays/Sheet.js';
import {Text} from '../Text.js';
import {DROPDOWN_BORDER_WIDTH} from './dropdownDensities.js';
import {MenuRow} from './MenuRow.js';
import {Touchable} from './Touchable.js';

/** A button that opens its `options`, a list of `{value, label}`, in a sheet titled `label`. DropdownRow chooses its `density`. */
export function Dropdown({label, icon, options, value, density, onChange}) {
    const {colors} = useTheme();
    const [isOpen, setIsOpen] = useState(false);
    const {padding, gap, iconSize, chevronSize, labelStyle} = density;
    const selectedOption = options.find((option) => option.value === value);

    function selectOption(option) {
        setIsOpen(false);
        onChange(option.value);
    }

    return (
        <>
            <Touchable aria-expanded={isOpen} aria-label={`${label}: ${selectedOption.label}`} onPress={() => setIsOpen(true)} style={styles.target}>
                <View style={[styles.field, {backgroundColor: colors.surface, borderColor: colors.border, gap, paddingHorizontal: padding}]}>
                    {icon && iconSize > 0 && <Icon color="accent" icon={icon} size={iconSize} />}
                    <Text style={[styles.label, labelStyle]}>{selectedOption.label}</Text>
                    <Icon color="textSecondary" icon={ChevronDown} size={chevronSize} />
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
    target: {flexGrow: 1, justifyContent: 'center', minHeight: TOUCH_TARGET},
    field: {alignItems: 'center', borderRadius: RADIUS.control, borderWidth: DROPDOWN_BORDER_WIDTH, flexDirection: 'row', minHeight: 36},
    label: {flexGrow: 1},
});
