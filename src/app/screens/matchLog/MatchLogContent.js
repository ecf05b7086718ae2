import {StyleSheet, View} from 'react-native';
import {ADD_BUTTON_CLEARANCE, AddMatchButton} from './AddMatchButton.js';
import {MatchLogFallback} from './MatchLogFallback.js';
import {NoMatches} from './NoMatches.js';

/** Shows `children` under the + button when there are `matches`, and otherwise the loading, error or empty state. */
export function MatchLogContent({matches, status, onLogMatch, onOpenSettings, children}) {
    if (status !== 'ready') {
        return (
            <View style={styles.fill}>
                <MatchLogFallback onOpenSettings={onOpenSettings} status={status} />
            </View>
        );
    }

    return (
        <View style={[styles.fill, matches.length === 0 && styles.empty]}>
            {matches.length === 0 ? <NoMatches onLogMatch={onLogMatch} /> : children}
            <AddMatchButton onPress={onLogMatch} />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: {flex: 1},
    empty: {paddingBottom: ADD_BUTTON_CLEARANCE},
});
