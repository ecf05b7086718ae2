import FileLock from 'lucide-react-native/icons/file-lock';
import {StyleSheet, View} from 'react-native';
import {Button} from '#app/components/controls/Button.js';
import {EmptyState} from '#app/components/layout/EmptyState.js';
import {useRecordRetry} from '#app/hooks/useRecordRetry.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {describeRecordProblem} from '#core/records/recordProblems.js';

/** Reports a match log whose `status` is `unreadable` or `newer`. `onOpenSettings` is optional. */
export function MatchLogProblem({status, onOpenSettings}) {
    const retryRead = useRecordRetry(matchLogRecord);
    const isUnreadable = status === 'unreadable';

    return (
        <View style={styles.container} testID="match-log-problem">
            <View>
                <EmptyState
                    actionLabel={isUnreadable ? 'Retry' : undefined}
                    icon={FileLock}
                    onAction={retryRead}
                    {...describeRecordProblem(matchLogRecord, status)}
                />
            </View>
            {isUnreadable && onOpenSettings && <Button label="Open Settings" onPress={onOpenSettings} variant="text" />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {flexGrow: 1, justifyContent: 'center'},
});
