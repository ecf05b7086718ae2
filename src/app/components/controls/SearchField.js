import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {useIsCompact} from '#app/hooks/useIsCompact.js';
import {RADIUS, SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {FONTS, MAX_FONT_SCALE} from '#app/theme/typography.js';
import {Icon} from '../Icon.js';
import {IconButton} from './IconButton.js';

const MAX_QUERY_LENGTH = 60;

export function SearchField({label, value, onChange, style, testID}) {
    const {colors} = useTheme();
    const isCompact = useIsCompact();
    const [isFocused, setIsFocused] = useState(false);

    return (
        <View style={[styles.field, {backgroundColor: colors.surface, borderColor: isFocused ? colors.accent : colors.border}, style]}>
            <Icon color="textSecondary" icon={Search} size={18} />
            <TextInput
                aria-label={label}
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="search"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                maxLength={MAX_QUERY_LENGTH}
                onBlur={() => setIsFocused(false)}
                onChangeText={onChange}
                onFocus={() => setIsFocused(true)}
                placeholder={isCompact ? 'Search' : label}
                placeholderTextColor={colors.textSecondary}
                style={[styles.input, {color: colors.textPrimary}]}
                testID={testID}
                value={value}
            />
            {value !== '' && <IconButton color="textSecondary" icon={X} label="Clear search" onPress={() => onChange('')} size={18} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {alignItems: 'center', borderRadius: RADIUS.control, borderWidth: 1, flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.md},
    input: {flex: 1, fontFamily: FONTS.regular, fontSize: 15, height: TOUCH_TARGET, minWidth: 0, padding: 0},
});
