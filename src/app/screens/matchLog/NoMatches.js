import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import {EmptyState} from '#app/components/layout/EmptyState.js';

export function NoMatches({onLogMatch, testID}) {
    return (
        <EmptyState
            actionLabel="Log a match"
            icon={ClipboardList}
            message="Track your win rate and KDA. Your results stay on this phone."
            onAction={onLogMatch}
            testID={testID}
            title="Log your first match"
        />
    );
}
