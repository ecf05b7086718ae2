import {useWindowDimensions} from 'react-native';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {EmptyRoster} from '#app/components/heroes/EmptyRoster.js';
import {CardListSkeleton} from '#app/components/layout/CardListSkeleton.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {TOUCH_TARGET} from '#app/theme/metrics.js';
import {TEAM_SIZE} from '#core/feed/enums.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {TeamGenerator} from './TeamGenerator.js';
import {getSlotSize} from './useSlotLayout.js';

export function RandomTeamScreen({onBack, onOpenHero}) {
    const feed = useFeed({roster: HEROES_KEY});
    const {padding, portraitSize} = getSlotSize(useWindowDimensions().height);
    const skeleton = (
        <CardListSkeleton cardCount={TEAM_SIZE} cardPadding={padding} controlHeights={[TOUCH_TARGET, 2 * TOUCH_TARGET]} imageSize={portraitSize} />
    );

    return (
        <Screen testID="random-team-screen">
            <StackHeader onBack={onBack} title="Random Team" />
            <LastUpdatedBanner feed={feed} />
            <FeedContent feed={feed} skeleton={skeleton}>
                {({roster: {heroes}}) =>
                    heroes.length === 0 ? (
                        <EmptyRoster onRefresh={feed.refreshAll} />
                    ) : (
                        <TeamGenerator heroes={heroes} onOpenHero={onOpenHero} onRefresh={feed.refreshAll} />
                    )
                }
            </FeedContent>
        </Screen>
    );
}
