import {useState} from 'react';
import {Platform, StyleSheet, TextInput} from 'react-native';
import {Section} from '#app/components/layout/Section.js';
import {RADIUS} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {FONTS, MAX_FONT_SCALE} from '#app/theme/typography.js';
import {MISSING_VALUE} from '#core/format/numbers.js';

// The plain number pad of iOS types the digits of the keyboard's language, such as Arabic or Burmese.
const KEYBOARD_TYPE = Platform.select({ios: 'ascii-capable-number-pad', default: 'number-pad'});

export function CountInput({label, value, error, onChange, testID}) {
    const {colors} = useTheme();
    const [isFocused, setIsFocused] = useState(false);
    const validBorderColor = isFocused ? colors.accent : colors.border;

    return (
        <Section label={label} style={styles.section}>
            <TextInput
                accessibilityHint={error}
                aria-label={label}
                autoComplete="off"
                keyboardType={KEYBOARD_TYPE}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                onBlur={() => setIsFocused(false)}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                placeholder={isFocused ? undefined : MISSING_VALUE}
                placeholderTextColor={colors.textSecondary}
                selectTextOnFocus
                style={[styles.input, {backgroundColor: colors.surface, borderColor: error ? colors.negative : validBorderColor, color: colors.textPrimary}]}
                testID={testID}
                value={value}
            />
        </Section>
    );
}

const styles = StyleSheet.create({
    section: {flex: 1},
    input: {borderRadius: RADIUS.card, borderWidth: 1, fontFamily: FONTS.condensed, fontSize: 26, minHeight: 52, padding: 0, textAlign: 'center'},
});
