import {HeroDetailScreen} from '#app/screens/heroDetail/HeroDetailScreen.js';
import {useOpenHero} from '../useOpenHero.js';

function HeroDetailRoute({navigation, route}) {
    const {heroId, tab} = route.params;

    return (
        <HeroDetailScreen
            heroId={heroId}
            initialTab={tab}
            onBack={() => navigation.goBack()}
            onCompare={() => navigation.navigate('Compare', {heroId})}
            onOpenGuide={(guideId) => navigation.navigate('GuideViewer', {guideId})}
            onOpenHero={useOpenHero()}
            onOpenPost={(postId) => navigation.navigate('NewsDetail', {postId})}
        />
    );
}

export const heroDetailRoutes = [{name: 'HeroDetail', component: HeroDetailRoute}];
