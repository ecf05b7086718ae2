import {useIsFocused} from '@react-navigation/native';
import Swords from 'lucide-react-native/icons/swords';
import {useCallback} from 'react';
import {DraftScreen} from '#app/screens/draft/DraftScreen.js';
import {DraftAnalysisScreen} from '#app/screens/draftAnalysis/DraftAnalysisScreen.js';
import {HeroPickerScreen} from '#app/screens/heroPicker/HeroPickerScreen.js';
import {MAIN_ACTION_HEIGHT, TASK_SCREEN_OPTIONS} from '../routeOptions.js';
import {useOpenHero} from '../useOpenHero.js';

function DraftRoute({navigation}) {
    const openPicker = useCallback((side, replacedHeroId) => navigation.navigate('HeroPicker', {side, replacedHeroId}), [navigation]);
    const openAnalysis = useCallback(() => navigation.navigate('DraftAnalysis'), [navigation]);
    const openLogMatch = useCallback((heroId, lane) => navigation.navigate('LogMatch', {heroId, lane}), [navigation]);

    return (
        <DraftScreen isFocused={useIsFocused()} onLogMatch={openLogMatch} onOpenAnalysis={openAnalysis} onOpenHero={useOpenHero()} onOpenPicker={openPicker} />
    );
}

function HeroPickerRoute({navigation, route}) {
    const closePicker = useCallback(() => {
        // A tap can arrive while the picker is animating out.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }, [navigation]);

    return <HeroPickerScreen initialTarget={route.params} onClose={closePicker} onOpenHero={useOpenHero()} />;
}

function DraftAnalysisRoute({navigation}) {
    return <DraftAnalysisScreen onBack={() => navigation.goBack()} onOpenHero={useOpenHero()} />;
}

export const draftRoutes = [
    {name: 'Draft', component: DraftRoute, tabIcon: Swords},
    {name: 'HeroPicker', component: HeroPickerRoute, options: TASK_SCREEN_OPTIONS, toastOffset: MAIN_ACTION_HEIGHT},
    {name: 'DraftAnalysis', component: DraftAnalysisRoute},
];
