import {StyleSheet} from 'react-native';
import {Text} from '#app/components/Text.js';

/** A secondary remark beside a heading. Renders nothing when `text` is null or undefined. */
export function Caption({text}) {
    return text ? (
        <Text color="textSecondary" style={styles.caption} variant="caption">
            {text}
        </Text>
    ) : null;
}

const styles = StyleSheet.create({
    caption: {flex: 1, textAlign: 'right'},
});
