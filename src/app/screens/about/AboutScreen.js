import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {StyleSheet, View} from 'react-native';
import {LinkRow} from '#app/components/controls/LinkRow.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Screen} from '#app/components/layout/Screen.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {Section} from '#app/components/layout/Section.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {AppMark} from './AppMark.js';
import {PrivacyNote} from './PrivacyNote.js';
import {StatementRow} from './StatementRow.js';
// `npm version` writes this file. An import of package.json would put all of it in the bundle.
import version from './version.json';

export function AboutScreen({onBack, onOpenLicences}) {
    return (
        <Screen testID="about-screen">
            <StackHeader onBack={onBack} title="About" />
            <ScrollContent>
                <View style={styles.identity}>
                    <AppMark size={72} />
                    <View style={styles.name}>
                        <Text variant="tabTitle">Lanecall</Text>
                        <Text color="textSecondary" selectable variant="detail">
                            Version {version}
                        </Text>
                    </View>
                </View>
                <Section label="Fair play">
                    <ListCard>
                        <StatementRow color="positive" icon={ShieldCheck} title="Hacks are not supported or endorsed">
                            Lanecall never reads or changes the game, and never offers or links to cheat tools. If you meet a cheater, report them in the game.
                            Weekly ban reports are in News, under Fair Play.
                        </StatementRow>
                    </ListCard>
                </Section>
                <PrivacyNote />
                <ListCard>
                    <LinkRow description="The fonts and libraries in this app" icon={ScrollText} label="Open-source licences" onPress={onOpenLicences} />
                </ListCard>
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    identity: {alignItems: 'center', flexDirection: 'row', gap: SPACING.lg, paddingVertical: SPACING.xs},
    name: {flex: 1},
});
