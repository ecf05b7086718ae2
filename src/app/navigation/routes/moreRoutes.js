import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {MoreScreen} from '#app/screens/more/MoreScreen.js';

function MoreRoute({navigation}) {
    return <MoreScreen onOpenRoute={(routeName) => navigation.navigate(routeName)} />;
}

export const moreRoutes = [{name: 'More', component: MoreRoute, tabIcon: LayoutGrid}];
