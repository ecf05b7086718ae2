import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, useMemo} from 'react';
import {ErrorBoundary} from '#app/components/ErrorBoundary.js';
import {TAB_BAR_HEIGHT} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {FONTS} from '#app/theme/typography.js';
import {STACK_ROUTES} from './routeTable.js';
import {TabNavigator} from './TabNavigator.js';

const Stack = createNativeStackNavigator();

export const INITIAL_ROUTE = {name: 'Tabs', component: TabNavigator, toastOffset: TAB_BAR_HEIGHT};

const ROOT_ROUTES = [INITIAL_ROUTE, ...STACK_ROUTES];

function getToastOffset({routes, index}) {
    return ROOT_ROUTES.find(({name}) => name === routes[index].name).toastOffset ?? 0;
}

function createNavigationTheme(scheme, colors) {
    const emphasisFont = {fontFamily: FONTS.semiBold};

    return {
        dark: scheme === 'dark',
        colors: {
            primary: colors.accent,
            background: colors.background,
            card: colors.surface,
            text: colors.textPrimary,
            border: colors.border,
            notification: colors.negative,
        },
        fonts: {regular: {fontFamily: FONTS.regular}, medium: emphasisFont, bold: emphasisFont, heavy: emphasisFont},
    };
}

function renderScreenLayout({children, navigation, route}) {
    return <ErrorBoundary onBack={route.name === INITIAL_ROUTE.name ? undefined : () => navigation.goBack()}>{children}</ErrorBoundary>;
}

/** `onToastOffsetChange` receives the `toastOffset` of the top stack route, at first and after each navigation. */
export const RootNavigator = memo(function RootNavigator({onToastOffsetChange}) {
    const {scheme, colors} = useTheme();
    const navigationTheme = useMemo(() => createNavigationTheme(scheme, colors), [colors, scheme]);

    return (
        <NavigationContainer
            onReady={() => onToastOffsetChange(INITIAL_ROUTE.toastOffset)}
            onStateChange={(state) => onToastOffsetChange(getToastOffset(state))}
            theme={navigationTheme}>
            <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{headerShown: false}}>
                {ROOT_ROUTES.map(({name, component, options}) => (
                    <Stack.Screen component={component} key={name} name={name} options={options} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
});
