import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ErrorBoundary} from '#app/components/ErrorBoundary.js';
import {TAB_ROUTES} from './routeTable.js';
import {TabBar} from './TabBar.js';

const Tab = createBottomTabNavigator();

function renderScreenLayout({children}) {
    return <ErrorBoundary>{children}</ErrorBoundary>;
}

function renderTabBar(tabBarProps) {
    return <TabBar {...tabBarProps} />;
}

export function TabNavigator() {
    return (
        <Tab.Navigator screenLayout={renderScreenLayout} screenOptions={{headerShown: false}} tabBar={renderTabBar}>
            {TAB_ROUTES.map(({name, component}) => (
                <Tab.Screen component={component} key={name} name={name} />
            ))}
        </Tab.Navigator>
    );
}
