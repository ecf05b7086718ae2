import {StyleSheet} from 'react-native';
import {Icon} from '#app/components/Icon.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';

/** Says why one section has no content. `children` appear at the right. */
export function NoticeCard({icon, message, children}) {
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
