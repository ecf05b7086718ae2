import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {Button} from '#app/components/controls/Button.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Section} from '#app/components/layout/Section.js';
import {Notice} from '#app/components/Notice.js';
import {Text} from '#app/components/Text.js';
import {exportBackup, importBackup} from '#app/store/backup/backupThunks.js';
import {describeExportResult, describeImportResult} from '#core/backup/backupMessages.js';
import {TaskRow} from './TaskRow.js';

const IDLE_STATE = {runningTask: null, outcome: null, canExportRest: false};

/** Outcomes and the question about an incomplete export are inline, because iOS cannot present a dialog while the file dialog opens or closes. */
export function BackupSection() {
    const dispatch = useDispatch();
    const [{runningTask, outcome, canExportRest}, setState] = useState(IDLE_STATE);

    async function runExport(options) {
        setState({...IDLE_STATE, runningTask: 'export'});

        const result = await dispatch(exportBackup(options));

        setState({...IDLE_STATE, outcome: describeExportResult(result), canExportRest: result.status === 'incomplete'});
    }

    async function runImport() {
        setState({...IDLE_STATE, runningTask: 'import'});

        const result = await dispatch(importBackup());

        setState({...IDLE_STATE, outcome: describeImportResult(result)});
    }

    return (
        <Section label="Backup">
            <ListCard>
                <TaskRow
                    description="Matches, scores and starred heroes"
                    icon={FileUp}
                    isBusy={runningTask === 'export'}
                    isSectionBusy={runningTask !== null}
                    label="Export backup"
                    onPress={() => runExport()}
                    testID="export-backup-button"
                />
                <TaskRow
                    description="Merges a file with what’s on this phone"
                    icon={FileDown}
                    isBusy={runningTask === 'import'}
                    isSectionBusy={runningTask !== null}
                    label="Import backup"
                    onPress={runImport}
                    testID="import-backup-button"
                />
            </ListCard>
            {outcome && <Notice testID="backup-outcome" {...outcome} />}
            {canExportRest && <Button label="Export the rest" onPress={() => runExport({allowsOmission: true})} variant="secondary" />}
            <Text color="textSecondary" variant="caption">
                Your data stays on this phone and isn’t part of its cloud backup. Export it before you switch phones.
            </Text>
        </Section>
    );
}
