import WifiOff from 'lucide-react-native/icons/wifi-off';
import {EmptyState} from '../layout/EmptyState.js';

/**
 * The state of content that is neither cached nor reachable. Override `title` and `message` when only one filter is missing.
 *
 * @param {{feed: import('#app/hooks/useFeed.js').Feed, title?: string, message?: string}} props
 */
export function ConnectOnce({
    feed,
    title = 'Connect once to load data',
    message = 'After the first download, heroes, stats and the draft tool work without a connection.',
}) {
    return <EmptyState actionLabel="Retry" icon={WifiOff} isActionBusy={feed.isRequesting} message={message} onAction={feed.refreshAll} title={title} />;
}
