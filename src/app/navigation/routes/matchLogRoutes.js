import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {LogMatchScreen} from '#app/screens/logMatch/LogMatchScreen.js';
import {useMatchEditor} from '#app/screens/logMatch/useMatchEditor.js';
import {HeroMatchesScreen} from '#app/screens/matchLog/HeroMatchesScreen.js';
import {MyHeroStatsScreen} from '#app/screens/matchLog/MyHeroStatsScreen.js';
import {SettingsScreen} from '#app/screens/settings/SettingsScreen.js';
import {EDGE_BACK_GESTURE_OPTIONS, MAIN_ACTION_HEIGHT, TASK_SCREEN_OPTIONS} from '../routeOptions.js';
import {useLeaveConfirmation} from '../useLeaveConfirmation.js';
import {useOpenHero} from '../useOpenHero.js';

const AD_BANNER_HEIGHT = 50;

function useEditMatch(navigation) {
    return useCallback((matchId) => navigation.navigate('LogMatch', {matchId}), [navigation]);
}

function MyHeroStatsRoute({navigation}) {
    const editMatch = useEditMatch(navigation);
    const openHeroMatches = useCallback((heroId) => navigation.navigate('HeroMatches', {heroId}), [navigation]);

    return (
        <MyHeroStatsScreen
            onBack={() => navigation.goBack()}
            onEditMatch={editMatch}
            onLogMatch={() => navigation.navigate('LogMatch')}
            onOpenHeroMatches={openHeroMatches}
            onOpenSettings={() => navigation.navigate('Settings')}
        />
    );
}

function HeroMatchesRoute({navigation, route}) {
    const {heroId} = route.params;
    const editMatch = useEditMatch(navigation);
    const openHero = useOpenHero();

    return (
        <HeroMatchesScreen
            heroId={heroId}
            onBack={() => navigation.goBack()}
            onEditMatch={editMatch}
            onLogMatch={() => navigation.navigate('LogMatch', {heroId})}
            onOpenHero={openHero}
        />
    );
}

/** Edits the match in the parameter `matchId`, or logs a new one that starts from the optional `heroId` and `lane`. */
function LogMatchRoute({navigation, route}) {
    const editor = useMatchEditor(route.params ?? {});
    const leaveConfirmation = useLeaveConfirmation(editor.hasUnsavedInput);
    const isFocused = useIsFocused();

    // An effect, because the leave confirmation is released only by the render that follows the save.
    useEffect(() => {
        if (editor.saveStatus === 'saved' && isFocused) {
            navigation.goBack();
        }
    }, [editor.saveStatus, isFocused, navigation]);

    return (
        <LogMatchScreen
            editor={editor}
            leaveConfirmation={leaveConfirmation}
            onChooseHero={() => navigation.navigate('HeroSelect', {returnTo: 'LogMatch'})}
            onClose={() => navigation.goBack()}
        />
    );
}

function SettingsRoute({navigation}) {
    return <SettingsScreen onBack={() => navigation.goBack()} />;
}

export const matchLogRoutes = [
    {name: 'MyHeroStats', component: MyHeroStatsRoute, options: EDGE_BACK_GESTURE_OPTIONS, toastOffset: MAIN_ACTION_HEIGHT + AD_BANNER_HEIGHT},
    {name: 'HeroMatches', component: HeroMatchesRoute, options: EDGE_BACK_GESTURE_OPTIONS, toastOffset: MAIN_ACTION_HEIGHT},
    {name: 'LogMatch', component: LogMatchRoute, options: TASK_SCREEN_OPTIONS},
    {name: 'Settings', component: SettingsRoute},
];
