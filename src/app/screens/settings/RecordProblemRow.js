import FileLock from 'lucide-react-native/icons/file-lock';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Button} from '#app/components/controls/Button.js';
import {Icon} from '#app/components/Icon.js';
import {ConfirmDialog} from '#app/components/overlays/ConfirmDialog.js';
import {useToast} from '#app/components/overlays/ToastProvider.js';
import {Text} from '#app/components/Text.js';
import {useRecordRetry} from '#app/hooks/useRecordRetry.js';
import {deleteRecord} from '#app/store/records/recordThunks.js';
import {SPACING} from '#app/theme/metrics.js';
import {describeRecordProblem} from '#core/records/recordProblems.js';

/** Only an unreadable record can be deleted: a newer one is intact, and opens after an update. */
export function RecordProblemRow({definition, status}) {
    const dispatch = useDispatch();
    const showToast = useToast();
    const retryRead = useRecordRetry(definition);
    const [isConfirming, setIsConfirming] = useState(false);
    const {title, message} = describeRecordProblem(definition, status);

    async function confirmDeletion() {
        setIsConfirming(false);

        try {
            await dispatch(deleteRecord(definition));
            showToast({message: `Deleted your ${definition.label}`});
        } catch {
            showToast({message: `Couldn’t delete your ${definition.label}. Try again.`});
        }
    }

    return (
        <View style={styles.row} testID={`record-problem-${definition.key}`}>
            <Icon color="negative" icon={FileLock} />
            <View style={styles.content}>
                <Text textBreakStrategy="balanced" variant="emphasis">
                    {title}
                </Text>
                <Text color="textSecondary" variant="caption">
                    {message}
                </Text>
                {status === 'unreadable' && (
                    <View style={styles.actions}>
                        <Button aria-label={`Retry opening ${definition.label}`} isCompact label="Retry" onPress={retryRead} variant="secondary" />
                        <Button aria-label={`Delete ${definition.label}`} isCompact label="Delete" onPress={() => setIsConfirming(true)} variant="danger" />
                    </View>
                )}
            </View>
            {isConfirming && (
                <ConfirmDialog
                    confirmLabel="Delete"
                    message="Everything in the unreadable file will be gone for good. Lanecall can then save again."
                    onCancel={() => setIsConfirming(false)}
                    onConfirm={confirmDeletion}
                    title={`Delete your ${definition.label}?`}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
    content: {flex: 1, gap: SPACING.xxs},
    actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs},
});
