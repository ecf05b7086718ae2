import {EmptyState} from '../layout/EmptyState.js';

/** The empty state of content that `feed` does not have, with a Refresh button. */
export function EmptyFeed({feed, icon, title, message}) {
    return <EmptyState actionLabel="Refresh" icon={icon} isActionBusy={feed.isRequesting} message={message} onAction={feed.refreshAll} title={title} />;
}
