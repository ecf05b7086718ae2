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

const FEATURE_ROWS = [
    [
        {routeName: 'FanArt', label: 'Fan Art', description: 'Heroes drawn by the community', icon: Palette, color: 'negative'},
        {routeName: 'QuizSetup', label: 'Quizzes', description: 'How well do you know the roster?', icon: Brain, color: 'ally'},
    ],
    [
        {routeName: 'RandomTeam', label: 'Random Team', description: 'Roll one team of five, or both sides', icon: Dices, color: 'positive'},
        {routeName: 'MyHeroStats', label: 'My Hero Stats', description: 'Your matches, win rate and KDA', icon: ChartNoAxesCombined, color: 'accent'},
    ],
];

export function MoreScreen({onOpenRoute}) {
    function createLinkProps(routeName) {
        return {onPress: () => onOpenRoute(routeName), testID: `more-${routeName}`};
    }

    return (
        <Screen isTab testID="more-screen">
            <TabHeader title="More" />
            <DeferredContent placeholder={null}>
                <ScrollContent contentContainerStyle={styles.content}>
                    {FEATURE_ROWS.map((features, rowIndex) => (
                        <View key={rowIndex} style={styles.row}>
                            {features.map(({routeName, ...cardProps}) => (
                                <FeatureCard key={routeName} {...cardProps} {...createLinkProps(routeName)} />
                            ))}
                        </View>
                    ))}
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
