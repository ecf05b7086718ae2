import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {AboutScreen} from '#app/screens/about/AboutScreen.js';
import {LicencesScreen} from '#app/screens/about/LicencesScreen.js';
import {MoreScreen} from '#app/screens/more/MoreScreen.js';

function MoreRoute({navigation}) {
    return <MoreScreen onOpenRoute={(routeName) => navigation.navigate(routeName)} />;
}

function AboutRoute({navigation}) {
    return <AboutScreen onBack={() => navigation.goBack()} onOpenLicences={() => navigation.navigate('Licences')} />;
}

function LicencesRoute({navigation}) {
    return <LicencesScreen onBack={() => navigation.goBack()} />;
}

export const moreRoutes = [
    {name: 'More', component: MoreRoute, tabIcon: LayoutGrid},
    {name: 'About', component: AboutRoute},
    {name: 'Licences', component: LicencesRoute},
];
