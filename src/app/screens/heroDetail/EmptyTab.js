import {EmptyState} from '#app/components/layout/EmptyState.js';

/** The state of a sub-tab for which `feed` has no content. */
export function EmptyTab({feed, icon, title, message}) {
    return <EmptyState actionLabel="Refresh" icon={icon} isActionBusy={feed.isRequesting} message={message} onAction={feed.refreshAll} title={title} />;
}
