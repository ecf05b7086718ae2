import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {MenuRow} from '#app/components/controls/MenuRow.js';
import {Icon} from '#app/components/Icon.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';

export const LicenceRow = memo(function LicenceRow({entry, isExpanded, onToggle}) {
    return (
        <>
            <MenuRow
                accessory={<Icon color="textSecondary" icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
                aria-expanded={isExpanded}
                aria-label={`${entry.name}, ${entry.licence}`}
                description={entry.licence}
                label={entry.name}
                onPress={() => onToggle(entry)}
            />
            {isExpanded && (
                <Card style={styles.terms}>
                    {entry.paragraphs.map((paragraph, paragraphIndex) => (
                        <Text color="textSecondary" key={paragraphIndex} variant="detail">
                            {paragraph}
                        </Text>
                    ))}
                </Card>
            )}
        </>
    );
});

const styles = StyleSheet.create({
    terms: {gap: SPACING.sm, marginBottom: SPACING.md, marginHorizontal: SCREEN_MARGIN},
});
