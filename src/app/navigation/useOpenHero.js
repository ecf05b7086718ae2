import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a stable `openHero(heroId, tab)` that pushes Hero Detail. `tab` is optional. */
export function useOpenHero() {
    const navigation = useNavigation();

    return useCallback(
        (heroId, tab) => {
            // The second tap of a double tap arrives after the route has lost focus.
            if (navigation.isFocused()) {
                navigation.push('HeroDetail', {heroId, tab});
            }
        },
        [navigation],
    );
}
