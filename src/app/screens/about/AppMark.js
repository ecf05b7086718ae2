import Svg, {Path, Rect} from 'react-native-svg';
import {PALETTES} from '#app/theme/colors.js';

const LANES_PATH =
    'M347 309 403.5 365.5 257 512 442 697V810L144 512ZM472 434 512 474 552 434V840L512 880 472 840ZM677 309 620.5 365.5 767 512 582 697V810L880 512Z';
const DIAMOND_PATH = 'M512 144 656 288 512 432 368 288Z';

/** The outline of assets/icon.svg in one colour. Like the app icon, it is the same in both themes. */
export function AppMark({size}) {
    return (
        <Svg aria-hidden height={size} viewBox="0 0 1024 1024" width={size}>
            <Rect fill={PALETTES.dark.surface} height={1024} rx={230} width={1024} />
            <Path d={LANES_PATH + DIAMOND_PATH} fill={PALETTES.dark.accent} />
        </Svg>
    );
}
