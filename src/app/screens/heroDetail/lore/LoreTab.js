import ScrollText from 'lucide-react-native/icons/scroll-text';
import {StyleSheet, View} from 'react-native';
import {EmptyFeed} from '#app/components/feed/EmptyFeed.js';
import {Icon} from '#app/components/Icon.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {listLoreParagraphs} from '#core/heroDetail/heroContent.js';

export function LoreTab({hero, feed}) {
    const paragraphs = listLoreParagraphs(hero.lore);

    if (paragraphs.length === 0) {
        return <EmptyFeed feed={feed} icon={ScrollText} message={`The story of ${hero.name} hasn’t been published.`} title="No lore yet" />;
    }

    return (
        <Card style={styles.card}>
            <View style={styles.header}>
                <Icon color="accent" icon={ScrollText} />
                <Text role="heading" style={styles.title} variant="title">
                    The story of {hero.name}
                </Text>
            </View>
            {paragraphs.map((paragraph, paragraphIndex) => (
                <Text key={paragraphIndex} variant="paragraph">
                    {paragraph}
                </Text>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {gap: SPACING.md, padding: SPACING.lg},
    header: {alignItems: 'center', flexDirection: 'row', gap: SPACING.sm},
    title: {flex: 1},
});
