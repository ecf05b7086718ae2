import {Button} from '#app/components/controls/Button.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {ConfirmDialog} from '#app/components/overlays/ConfirmDialog.js';
import {LogMatchBody} from './LogMatchBody.js';

/** @param {{editor: import('./useMatchEditor.js').MatchEditor}} props */
export function LogMatchScreen({editor, leaveConfirmation, onChooseHero, onClose}) {
    return (
        <Screen testID="log-match-screen">
            <StackHeader onClose={onClose} title={editor.isEditing ? 'Edit Match' : 'Log Match'}>
                {!editor.isMatchMissing && <Button isBusy={editor.saveStatus === 'saving'} isCompact label="Save" onPress={editor.submitForm} />}
            </StackHeader>
            <LogMatchBody editor={editor} onChooseHero={onChooseHero} onClose={onClose} />
            {leaveConfirmation.isPending && (
                <ConfirmDialog
                    cancelLabel="Keep editing"
                    confirmLabel="Discard"
                    message="What you entered hasn’t been saved."
                    onCancel={leaveConfirmation.cancelLeave}
                    onConfirm={leaveConfirmation.confirmLeave}
                    title={editor.isEditing ? 'Discard your changes?' : 'Discard this match?'}
                />
            )}
        </Screen>
    );
}
