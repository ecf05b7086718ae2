import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {StyleSheet, View} from 'react-native';
import {Icon} from '#app/components/Icon.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Section} from '#app/components/layout/Section.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';

export function TipList({tips}) {
    return (
        <Section label="Quick tips">
            <ListCard>
                {tips.map((tip, tipIndex) => (
                    <View key={tipIndex} style={styles.tip} testID="tip">
                        <Icon color="accent" icon={Lightbulb} />
                        <Text style={styles.text} variant="paragraph">
                            {tip}
                        </Text>
                    </View>
                ))}
            </ListCard>
        </Section>
    );
}

const styles = StyleSheet.create({
    tip: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.md},
    text: {flex: 1},
});
