import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ErrorBoundary} from '#app/components/ErrorBoundary.js';
import {Icon} from '#app/components/Icon.js';
import {SPACING, TAB_BAR_HEIGHT} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {TAB_ROUTES} from './routeTable.js';

const Tab = createBottomTabNavigator();

function createTabOptions({name, tabIcon}) {
    return {
        tabBarAccessibilityLabel: name,
        tabBarButtonTestID: `tab-${name.toLowerCase()}`,
        tabBarIcon: ({focused}) => <Icon color={focused ? 'accent' : 'textSecondary'} icon={tabIcon} size={22} />,
    };
}

function renderScreenLayout({children}) {
    return <ErrorBoundary>{children}</ErrorBoundary>;
}

export function TabNavigator() {
    const {colors} = useTheme();
    const insets = useSafeAreaInsets();
    const screenOptions = {
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, {height: TAB_BAR_HEIGHT + insets.bottom}],
    };

    return (
        <Tab.Navigator screenLayout={renderScreenLayout} screenOptions={screenOptions}>
            {TAB_ROUTES.map((route) => (
                <Tab.Screen component={route.component} key={route.name} name={route.name} options={createTabOptions(route)} />
            ))}
        </Tab.Navigator>
    );
}

const styles = StyleSheet.create({
    bar: {paddingTop: SPACING.xxs},
    label: {fontSize: 11, lineHeight: 14},
});
