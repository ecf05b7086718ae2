import {memo} from 'react';
import {Button} from '#app/components/controls/Button.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';

export const PickerHeader = memo(function PickerHeader({isReplacing, onClose}) {
    return (
        <StackHeader onClose={onClose} title={isReplacing ? 'Replace hero' : 'Pick heroes'}>
            <Button isCompact label="Done" onPress={onClose} />
        </StackHeader>
    );
});
