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
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {StyleSheet} from 'react-native';
import {EntranceView} from '#app/components/EntranceView.js';
import {IconArtwork} from '#app/components/IconArtwork.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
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

/** `position` is a role or a lane. */
export function PositionClue({position, height}) {
    return (
        <EntranceView initialScale={0.95} style={StyleSheet.absoluteFill}>
            <Card isPadded={false} style={styles.card} testID="quiz-clue">
                <IconArtwork iconSize={Math.round(height * 0.34)} style={styles.artwork} {...POSITION_ARTWORK[position]} />
                <Text style={styles.label} variant="tabTitle">
                    {position}
                </Text>
            </Card>
        </EntranceView>
    );
}

const styles = StyleSheet.create({
    card: {borderRadius: RADIUS.sheet, flex: 1},
    artwork: {flex: 1},
    label: {paddingVertical: SPACING.sm, textAlign: 'center'},
});
