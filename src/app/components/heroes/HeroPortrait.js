import {memo} from 'react';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {FeedImage} from '../feed/FeedImage.js';
import {HeroMonogram} from './HeroMonogram.js';

/**
 * A hero's portrait; a monogram when the hero has none; a silhouette when the image is broken or `hero` is undefined.
 * `borderColor` names a palette colour.
 */
export const HeroPortrait = memo(function HeroPortrait({hero, size, isRound = false, borderColor}) {
    const {colors} = useTheme();
    const style = [
        {borderRadius: Math.round(size * (isRound ? 0.5 : 0.2)), height: size, width: size},
        borderColor && {borderColor: colors[borderColor], borderWidth: 2},
    ];

    if (hero?.portraitUrl === null) {
        return <HeroMonogram hero={hero} size={size} style={style} />;
    }

    return <FeedImage path={hero?.portraitUrl ?? null} placeholderSize={Math.round(size * 0.6)} style={style} />;
});
