import SearchX from 'lucide-react-native/icons/search-x';
import {StyleSheet} from 'react-native';
import {EmptyState} from '#app/components/layout/EmptyState.js';
import {Notice} from '#app/components/Notice.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {matchLogRecord} from '#core/matches/matchLogRecord.js';
import {describeRecordProblem, isRecordProblem} from '#core/records/recordProblems.js';
import {getSaveFailureMessage} from '#core/records/saveMessages.js';
import {MatchLogFallback} from '../matchLog/MatchLogFallback.js';
import {MatchFormFields} from './MatchFormFields.js';

function describeFailure({saveStatus, logStatus}) {
    if (saveStatus === 'writeFailed' || isRecordProblem(saveStatus)) {
        return {title: 'This match isn’t saved yet', message: getSaveFailureMessage(matchLogRecord, saveStatus)};
    }

    return isRecordProblem(logStatus) ? describeRecordProblem(matchLogRecord, logStatus) : null;
}

/** @param {{editor: import('./useMatchEditor.js').MatchEditor}} props */
export function LogMatchBody({editor, onChooseHero, onClose}) {
    if (editor.isMatchMissing && editor.logStatus !== 'ready') {
        return <MatchLogFallback status={editor.logStatus} />;
    }

    if (editor.isMatchMissing) {
        return <EmptyState actionLabel="Go back" icon={SearchX} message="This match is no longer in your log." onAction={onClose} title="Match not found" />;
    }

    const failure = describeFailure(editor);

    return (
        <>
            {failure && <Notice isError style={styles.notice} testID="save-failure" {...failure} />}
            <MatchFormFields errors={editor.errors} form={editor.form} onChangeField={editor.changeField} onChooseHero={onChooseHero} />
        </>
    );
}

const styles = StyleSheet.create({
    notice: {marginBottom: SPACING.sm, marginHorizontal: SCREEN_MARGIN},
});
