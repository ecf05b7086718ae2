import Users from 'lucide-react-native/icons/users';
import {HeroesScreen} from '#app/screens/heroes/HeroesScreen.js';
import {HeroSelectScreen} from '#app/screens/heroes/HeroSelectScreen.js';
import {TASK_SCREEN_OPTIONS} from '../routeOptions.js';
import {useOpenHero} from '../useOpenHero.js';

function HeroesRoute() {
    return <HeroesScreen onOpenHero={useOpenHero()} />;
}

/** Returns to the route named by the parameter `returnTo`, and sets that route's parameter `selectedHeroId`. */
function HeroSelectRoute({navigation, route}) {
    return (
        <HeroSelectScreen
            onClose={() => navigation.goBack()}
            onSelect={(selectedHeroId) => navigation.popTo(route.params.returnTo, {selectedHeroId}, {merge: true})}
        />
    );
}

export const heroListRoutes = [
    {name: 'Heroes', component: HeroesRoute, tabIcon: Users},
    {name: 'HeroSelect', component: HeroSelectRoute, options: TASK_SCREEN_OPTIONS},
];
