import ChartColumn from 'lucide-react-native/icons/chart-column';
import {MetaScreen} from '#app/screens/meta/MetaScreen.js';
import {useOpenHero} from '../useOpenHero.js';

function MetaRoute() {
    return <MetaScreen onOpenHero={useOpenHero()} />;
}

export const metaRoutes = [{name: 'Meta', component: MetaRoute, tabIcon: ChartColumn}];
