import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {memo, useMemo} from 'react';
import {ErrorBoundary} from '#app/components/ErrorBoundary.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {FONTS} from '#app/theme/typography.js';
import {STACK_ROUTES} from './routeTable.js';
import {TabNavigator} from './TabNavigator.js';

const Stack = createNativeStackNavigator();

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
    return <ErrorBoundary onBack={route.name === 'Tabs' ? undefined : () => navigation.goBack()}>{children}</ErrorBoundary>;
}

/** `onStackRouteChange` receives the name of the top stack route, at first and after each navigation. That name is `Tabs` for every tab. */
export const RootNavigator = memo(function RootNavigator({onStackRouteChange}) {
    const {scheme, colors} = useTheme();
    const navigationTheme = useMemo(() => createNavigationTheme(scheme, colors), [colors, scheme]);

    return (
        <NavigationContainer
            onReady={() => onStackRouteChange('Tabs')}
            onStateChange={({routes, index}) => onStackRouteChange(routes[index].name)}
            theme={navigationTheme}>
            <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{headerShown: false}}>
                <Stack.Screen component={TabNavigator} name="Tabs" />
                {STACK_ROUTES.map(({name, component, options}) => (
                    <Stack.Screen component={component} key={name} name={name} options={options} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    );
});
