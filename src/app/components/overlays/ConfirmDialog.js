import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {Button} from '../controls/Button.js';
import {EntranceView} from '../EntranceView.js';
import {Card} from '../layout/Card.js';
import {Text} from '../Text.js';
import {Overlay} from './Overlay.js';

/** Asks before a destructive action. It is open while it is mounted. */
export function ConfirmDialog({title, message, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel}) {
    return (
        <Overlay onClose={onCancel} style={styles.overlay}>
            <EntranceView initialScale={0.95} style={styles.container}>
                <Card style={styles.dialog} testID="confirm-dialog">
                    <Text role="heading" variant="title">
                        {title}
                    </Text>
                    <Text color="textSecondary">{message}</Text>
                    <View style={styles.actions}>
                        <Button label={cancelLabel} onPress={onCancel} style={styles.action} variant="secondary" />
                        <Button label={confirmLabel} onPress={onConfirm} style={styles.action} testID="confirm-button" variant="danger" />
                    </View>
                </Card>
            </EntranceView>
        </Overlay>
    );
}

const styles = StyleSheet.create({
    overlay: {alignItems: 'center', justifyContent: 'center', padding: SPACING.lg},
    container: {maxWidth: 340, width: '100%'},
    dialog: {borderRadius: RADIUS.sheet, gap: SPACING.sm, padding: 20},
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.md},
    action: {flexGrow: 1},
});
