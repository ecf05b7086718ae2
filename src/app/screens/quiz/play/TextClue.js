import BowArrow from 'lucide-react-native/icons/bow-arrow';
import Castle from 'lucide-react-native/icons/castle';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Coins from 'lucide-react-native/icons/coins';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Shield from 'lucide-react-native/icons/shield';
import Sword from 'lucide-react-native/icons/sword';
import Swords from 'lucide-react-native/icons/swords';
import Trees from 'lucide-react-native/icons/trees';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {StyleSheet} from 'react-native';
import {EntranceView} from '#app/components/EntranceView.js';
import {IconArtwork} from '#app/components/IconArtwork.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {useIsShortWindow} from '#app/hooks/useIsShortWindow.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';

const POSITION_ARTWORK = {
    Tank: {icon: Shield, color: 'ally'},
    Fighter: {icon: Swords, color: 'negative'},
    Assassin: {icon: Sword, color: 'negative'},
    Mage: {icon: WandSparkles, color: 'diamond'},
    Marksman: {icon: BowArrow, color: 'accent'},
    Support: {icon: HeartHandshake, color: 'positive'},
    EXP: {icon: ChevronsUp, color: 'negative'},
    Jungle: {icon: Trees, color: 'positive'},
    Mid: {icon: Castle, color: 'diamond'},
    Gold: {icon: Coins, color: 'accent'},
    Roam: {icon: Footprints, color: 'ally'},
};
const NAME_ARTWORK = {icon: UserRoundSearch, color: 'ally'};

/** The longest clue that fits on one line of a small phone in the large type. */
const MAX_LARGE_CLUE_LENGTH = 14;

/** `clue` is a hero's name, a role or a lane, according to `mode`. */
export function TextClue({mode, clue}) {
    const iconSize = useIsShortWindow() ? 44 : 80;
    const artwork = mode === 'name' ? NAME_ARTWORK : POSITION_ARTWORK[clue];

    return (
        <EntranceView initialScale={0.95} style={styles.fill}>
            <Card isPadded={false} style={[styles.fill, styles.card]} testID="quiz-clue">
                <IconArtwork iconSize={iconSize} style={styles.fill} {...artwork} />
                <Text style={styles.label} variant={clue.length > MAX_LARGE_CLUE_LENGTH ? 'headline' : 'tabTitle'}>
                    {clue}
                </Text>
            </Card>
        </EntranceView>
    );
}

const styles = StyleSheet.create({
    fill: {flexGrow: 1},
    card: {borderRadius: RADIUS.sheet},
    label: {padding: SPACING.sm, textAlign: 'center', textTransform: 'uppercase'},
});
