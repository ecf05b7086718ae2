import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {Card} from '../layout/Card.js';
import {Text} from '../Text.js';
import {MONOSPACE_FONT} from './monospaceFont.js';

export function CodeBlock({block}) {
    return (
        <Card isPadded={false}>
            <ScrollView alwaysBounceHorizontal={false} horizontal persistentScrollbar>
                <Text style={styles.code} variant="detail">
                    {block.text}
                </Text>
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({
    code: {fontFamily: MONOSPACE_FONT, padding: SPACING.md},
});
