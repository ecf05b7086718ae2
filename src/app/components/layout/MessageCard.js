import {StyleSheet} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {Icon} from '../Icon.js';
import {Text} from '../Text.js';
import {Card} from './Card.js';

/** Says why one section has no content. `children` appear at the right. */
export function MessageCard({icon, message, children}) {
    return (
        <Card style={styles.card}>
            <Icon color="textSecondary" icon={icon} />
            <Text color="textSecondary" style={styles.message} variant="detail">
                {message}
            </Text>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: 56},
    message: {flex: 1},
});
