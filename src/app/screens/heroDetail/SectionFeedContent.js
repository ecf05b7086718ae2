import WifiOff from 'lucide-react-native/icons/wifi-off';
import {Button} from '#app/components/controls/Button.js';
import {MessageCard} from '#app/components/layout/MessageCard.js';

/** Renders `children(feed.bodies)`, `skeleton` while `feed` loads, or its unavailable state at the size of one section. */
export function SectionFeedContent({feed, skeleton, message = 'Not downloaded yet. Connect to load it.', children}) {
    if (feed.status === 'loading') {
        return skeleton;
    }

    if (feed.status === 'unavailable') {
        return (
            <MessageCard icon={WifiOff} message={message}>
                <Button isBusy={feed.isRequesting} isCompact label="Retry" onPress={feed.refreshAll} variant="text" />
            </MessageCard>
        );
    }

    return children(feed.bodies);
}
