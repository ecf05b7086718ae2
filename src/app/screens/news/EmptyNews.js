import Newspaper from 'lucide-react-native/icons/newspaper';
import {EmptyFeed} from '#app/components/feed/EmptyFeed.js';
import {EmptyState} from '#app/components/layout/EmptyState.js';
import {CATEGORY_LABELS} from '#core/news/newsLabels.js';
import {CATEGORY_ARTWORK} from './categoryArtwork.js';

export function EmptyNews({feed, category, onShowAll}) {
    if (category === null) {
        return <EmptyFeed feed={feed} icon={Newspaper} message="Patch notes, events and new skins appear here once they’re published." title="No news yet" />;
    }

    return (
        <EmptyState
            actionLabel="Show all news"
            icon={CATEGORY_ARTWORK[category].icon}
            message="Check back later, or see what else is new."
            onAction={onShowAll}
            title={`Nothing in ${CATEGORY_LABELS[category]} yet`}
        />
    );
}
