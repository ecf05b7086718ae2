import {StyleSheet} from 'react-native';
import {Text} from './Text.js';

/** Secondary text that wraps inside a row. */
export function Caption({style, ...textProps}) {
    return <Text color="textSecondary" style={[styles.caption, style]} variant="caption" {...textProps} />;
}

const styles = StyleSheet.create({
    caption: {flexShrink: 1},
});
