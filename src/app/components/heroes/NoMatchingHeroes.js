import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import {EmptyState} from '../layout/EmptyState.js';

/** The empty state of a filtered hero list. `myHeroIds` is the set of the "My heroes" filter while that filter is on. */
export function NoMatchingHeroes({myHeroIds, onClear}) {
    if (myHeroIds?.size === 0) {
        return (
            <EmptyState
                actionLabel="Show all heroes"
                icon={Star}
                message="Star a hero or log a match, and that hero shows up here."
                onAction={onClear}
                title="No heroes of your own yet"
            />
        );
    }

    return <EmptyState actionLabel="Clear filters" icon={SearchX} message="No hero matches all of your filters." onAction={onClear} title="No heroes found" />;
}
