import {StyleSheet} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {Icon} from '#app/components/Icon.js';
import {Section} from '#app/components/layout/Section.js';
import {Text} from '#app/components/Text.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {FieldError} from './FieldError.js';

/** A labelled field that opens a picker. It shows `placeholder` while `value` is undefined. */
export function FieldButton({label, value, placeholder, leadingElement, trailingIcon, error, ...touchableProps}) {
    const {colors} = useTheme();

    return (
        <Section label={label}>
            <Touchable
                accessibilityHint={error}
                aria-label={`${label}: ${value ?? placeholder}`}
                style={[styles.field, {backgroundColor: colors.surface, borderColor: error ? colors.negative : colors.border}]}
                {...touchableProps}>
                {leadingElement}
                <Text color={value ? 'textPrimary' : 'textSecondary'} style={styles.value} variant={value ? 'emphasis' : 'body'}>
                    {value ?? placeholder}
                </Text>
                <Icon color="textSecondary" icon={trailingIcon} size={18} />
            </Touchable>
            <FieldError message={error} />
        </Section>
    );
}

const styles = StyleSheet.create({
    field: {
        alignItems: 'center',
        borderRadius: RADIUS.card,
        borderWidth: 1,
        flexDirection: 'row',
        gap: SPACING.md,
        minHeight: 52,
        paddingHorizontal: SPACING.md,
    },
    value: {flex: 1, paddingVertical: SPACING.sm},
});
