import {FeedContent} from '#app/components/feed/FeedContent.js';
import {useIsShortWindow} from '#app/hooks/useIsShortWindow.js';
import {SectionFeedContent} from './SectionFeedContent.js';

/** The FeedContent of a sub-tab. A short window has room for only one card below the header, so its unavailable state is that of a section. */
export function TabFeedContent(props) {
    return useIsShortWindow() ? <SectionFeedContent message="Connect once to load data" {...props} /> : <FeedContent {...props} />;
}
