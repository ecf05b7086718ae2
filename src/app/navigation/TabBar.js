import {StyleSheet, View} from 'react-native';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {TAB_ROUTES} from './routeTable.js';
import {TabButton} from './TabButton.js';

/** Takes React Navigation's tab bar props. A switch renders two buttons here; the library's bar renders all five, with two icons each. */
export function TabBar({state, navigation, insets}) {
    const {colors} = useTheme();

    return (
        <View role="tablist" style={[styles.bar, {backgroundColor: colors.surface, borderTopColor: colors.border, paddingBottom: insets.bottom}]}>
            {TAB_ROUTES.map(({name, tabIcon}, routeIndex) => (
                <TabButton icon={tabIcon} isSelected={routeIndex === state.index} key={name} name={name} onPress={navigation.navigate} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {borderTopWidth: 1, flexDirection: 'row'},
});
