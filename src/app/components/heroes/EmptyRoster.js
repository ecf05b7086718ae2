import Users from 'lucide-react-native/icons/users';
import {EmptyState} from '../layout/EmptyState.js';

export function EmptyRoster({onRefresh}) {
    return (
        <EmptyState
            actionLabel="Refresh"
            icon={Users}
            message="The roster hasn’t been published. Check back soon."
            onAction={onRefresh}
            title="No heroes yet"
        />
    );
}
