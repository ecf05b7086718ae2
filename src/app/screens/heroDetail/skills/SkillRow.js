import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import {StyleSheet, View} from 'react-native';
import {Badge} from '#app/components/Badge.js';
import {FeedImage} from '#app/components/feed/FeedImage.js';
import {Text} from '#app/components/Text.js';
import {ROW_PORTRAIT_SIZE, SPACING} from '#app/theme/metrics.js';
import {formatCount} from '#core/format/numbers.js';
import {formatCooldown} from '#core/heroDetail/heroContent.js';

export function SkillRow({skill: {name, iconUrl, cooldownSec, description}}) {
    const hasCooldown = cooldownSec > 0;
    const cooldownLabel = hasCooldown ? `cooldown ${formatCount(cooldownSec, 'second')}` : formatCooldown(cooldownSec);

    return (
        <View accessible aria-label={`${name}, ${cooldownLabel}. ${description}`} style={styles.row} testID="skill-row">
            <FeedImage path={iconUrl} placeholderIcon={Sparkles} placeholderSize={22} style={styles.icon} />
            <View style={styles.text}>
                <View style={styles.nameLine}>
                    <Text style={styles.name} variant="emphasis">
                        {name}
                    </Text>
                    <Badge icon={hasCooldown ? Timer : null} label={formatCooldown(cooldownSec)} />
                </View>
                <Text color="textSecondary" style={styles.description} variant="paragraph">
                    {description}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.md},
    icon: {borderRadius: ROW_PORTRAIT_SIZE / 2, height: ROW_PORTRAIT_SIZE, width: ROW_PORTRAIT_SIZE},
    text: {flex: 1, gap: SPACING.xs},
    nameLine: {alignItems: 'center', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs},
    name: {flexShrink: 1},
    description: {fontSize: 14, lineHeight: 20},
});
