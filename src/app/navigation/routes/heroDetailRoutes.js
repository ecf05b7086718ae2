import {useIsFocused} from '@react-navigation/native';
import {CompareScreen} from '#app/screens/compare/CompareScreen.js';
import {GuideViewerScreen} from '#app/screens/guideViewer/GuideViewerScreen.js';
import {HeroDetailScreen} from '#app/screens/heroDetail/HeroDetailScreen.js';
import {useOpenHero} from '../useOpenHero.js';

function chooseSecondHero(navigation) {
    navigation.navigate('HeroSelect', {returnTo: 'Compare'});
}

function HeroDetailRoute({navigation, route}) {
    const {heroId, tab} = route.params;

    function startComparison() {
        // The second tap of a double tap arrives after the route has lost focus.
        if (navigation.isFocused()) {
            navigation.navigate('Compare', {heroId});
            chooseSecondHero(navigation);
        }
    }

    return (
        <HeroDetailScreen
            heroId={heroId}
            initialTab={tab}
            onBack={() => navigation.goBack()}
            onCompare={startComparison}
            onLogMatch={() => navigation.navigate('LogMatch', {heroId})}
            onOpenGuide={(guideId) => navigation.navigate('GuideViewer', {guideId})}
            onOpenHero={useOpenHero()}
            onOpenMatches={() => navigation.navigate('HeroMatches', {heroId})}
            onOpenPost={(postId) => navigation.navigate('NewsDetail', {postId})}
        />
    );
}

function CompareRoute({navigation, route}) {
    const {heroId, selectedHeroId} = route.params;

    return (
        <CompareScreen
            heroId={heroId}
            onBack={() => navigation.goBack()}
            onChooseHero={() => chooseSecondHero(navigation)}
            onSwap={() => navigation.setParams({heroId: selectedHeroId, selectedHeroId: heroId})}
            otherHeroId={selectedHeroId}
        />
    );
}

function GuideViewerRoute({navigation, route}) {
    return <GuideViewerScreen guideId={route.params.guideId} isFocused={useIsFocused()} onBack={() => navigation.goBack()} />;
}

export const heroDetailRoutes = [
    {name: 'HeroDetail', component: HeroDetailRoute},
    {name: 'Compare', component: CompareRoute},
    {name: 'GuideViewer', component: GuideViewerRoute},
];
