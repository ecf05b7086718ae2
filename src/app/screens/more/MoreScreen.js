import Brain from 'lucide-react-native/icons/brain';
import ChartNoAxesCombined from 'lucide-react-native/icons/chart-no-axes-combined';
import Dices from 'lucide-react-native/icons/dices';
import Info from 'lucide-react-native/icons/info';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings';
import {StyleSheet, View} from 'react-native';
import {LinkRow} from '#app/components/controls/LinkRow.js';
import {DeferredContent} from '#app/components/DeferredContent.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Screen} from '#app/components/layout/Screen.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {TabHeader} from '#app/components/layout/TabHeader.js';
import {SPACING} from '#app/theme/metrics.js';
import {FeatureCard} from './FeatureCard.js';

export function MoreScreen({onOpenRoute}) {
    function createLinkProps(routeName) {
        return {onPress: () => onOpenRoute(routeName), testID: `more-${routeName}`};
    }

    return (
        <Screen isTab testID="more-screen">
            <TabHeader title="More" />
            <DeferredContent placeholder={null}>
                <ScrollContent contentContainerStyle={styles.content}>
                    <View style={styles.row}>
                        <FeatureCard
                            color="negative"
                            description="Heroes drawn by the community"
                            icon={Palette}
                            label="Fan Art"
                            {...createLinkProps('FanArt')}
                        />
                        <FeatureCard
                            color="ally"
                            description="How well do you know the roster?"
                            icon={Brain}
                            label="Quizzes"
                            {...createLinkProps('QuizSetup')}
                        />
                    </View>
                    <View style={styles.row}>
                        <FeatureCard
                            color="positive"
                            description="Roll one team of five, or both sides"
                            icon={Dices}
                            label="Random Team"
                            {...createLinkProps('RandomTeam')}
                        />
                        <FeatureCard
                            color="accent"
                            description="Your matches, win rate and KDA"
                            icon={ChartNoAxesCombined}
                            label="My Hero Stats"
                            {...createLinkProps('MyHeroStats')}
                        />
                    </View>
                    <ListCard>
                        <LinkRow description="Theme, offline data and backup" icon={Settings} label="Settings" {...createLinkProps('Settings')} />
                        <LinkRow description="Fair play, privacy and licences" icon={Info} label="About" {...createLinkProps('About')} />
                    </ListCard>
                </ScrollContent>
            </DeferredContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: {gap: SPACING.md},
    row: {flexDirection: 'row', gap: SPACING.md},
});
