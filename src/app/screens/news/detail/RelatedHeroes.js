import {StyleSheet, View} from 'react-native';
import {HeroLink} from '#app/components/heroes/HeroLink.js';
import {Section} from '#app/components/layout/Section.js';
import {SPACING} from '#app/theme/metrics.js';

export function RelatedHeroes({heroes, onOpenHero}) {
    return (
        <Section label="Related heroes" testID="related-heroes">
            <View style={styles.links}>
                {heroes.map((hero) => (
                    <HeroLink hero={hero} key={hero.id} onPress={onOpenHero} />
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    links: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
