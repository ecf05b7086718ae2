import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Button} from '#app/components/controls/Button.js';
import {CardSkeleton} from './CardSkeleton.js';
import {NoticeCard} from './NoticeCard.js';

/** Renders `children(feed.bodies)`, or the loading or unavailable state of `feed` at the size of one section. */
export function SectionFeedContent({feed, skeletonHeight, children}) {
    if (feed.status === 'loading') {
        return <CardSkeleton height={skeletonHeight} />;
    }

    if (feed.status === 'unavailable') {
        return (
            <NoticeCard icon={WifiOff} message="Not downloaded yet. Connect to load it.">
                <Button isBusy={feed.isRequesting} isCompact label="Retry" onPress={feed.refreshAll} variant="text" />
            </NoticeCard>
        );
    }

    return children(feed.bodies);
}
