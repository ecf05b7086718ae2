import {FeedContent} from '#app/components/feed/FeedContent.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {EmptyRoster} from '#app/components/heroes/EmptyRoster.js';
import {CardListSkeleton} from '#app/components/layout/CardListSkeleton.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {TOUCH_TARGET} from '#app/theme/metrics.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {QUIZ_MODES} from '#core/quiz/quizRules.js';
import {useArtworkSize} from './ModeCard.js';
import {QuizSetupForm} from './QuizSetupForm.js';

export function QuizSetupScreen({onBack, onStart}) {
    const feed = useFeed({roster: HEROES_KEY});
    const artworkSize = useArtworkSize();
    const skeleton = <CardListSkeleton cardCount={QUIZ_MODES.length} cardPadding={0} controlHeights={[TOUCH_TARGET]} imageSize={artworkSize} />;

    return (
        <Screen testID="quiz-setup-screen">
            <StackHeader onBack={onBack} title="Quizzes" />
            <LastUpdatedBanner feed={feed} />
            <FeedContent feed={feed} skeleton={skeleton}>
                {({roster}) => (roster.heroes.length === 0 ? <EmptyRoster onRefresh={feed.refreshAll} /> : <QuizSetupForm feed={feed} onStart={onStart} />)}
            </FeedContent>
        </Screen>
    );
}
