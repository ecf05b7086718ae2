import {useState} from 'react';
import {Screen} from '#app/components/layout/Screen.js';
import {useRecord} from '#app/hooks/useRecord.js';
import {draftRecord} from '#core/draft/draftRecord.js';
import {DraftContent} from './DraftContent.js';
import {DraftSkeleton} from './DraftSkeleton.js';

export function DraftScreen({isFocused, ...navigationCallbacks}) {
    const {value: latestDraft, status} = useRecord(draftRecord);
    const [displayedDraft, setDisplayedDraft] = useState(null);

    // While another screen covers this one, the displayed draft stays as it is, so a tap in the picker renders nothing here.
    if (isFocused && status !== 'loading' && displayedDraft !== latestDraft) {
        setDisplayedDraft(latestDraft);
    }

    return (
        <Screen isTab testID="draft-screen">
            {displayedDraft === null ? <DraftSkeleton /> : <DraftContent draft={displayedDraft} {...navigationCallbacks} />}
        </Screen>
    );
}
