import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {EmptyState} from '#app/components/layout/EmptyState.js';
import {Screen} from '#app/components/layout/Screen.js';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {FAN_ART_KEY, HEROES_KEY} from '#core/feed/feedKeys.js';
import {findRelatedHero, sortFanArt} from '#core/news/newsLists.js';
import {FanArtCredit} from './FanArtCredit.js';
import {FanArtPager} from './FanArtPager.js';
import {PageStepper} from './PageStepper.js';

const SKELETON = (
    <Skeleton>
        <SkeletonBlock height="85%" radius={0} />
    </Skeleton>
);

export function FanArtViewerScreen({initialPieceId, onClose, onOpenHero}) {
    const feed = useFeed({pieces: FAN_ART_KEY}, {roster: HEROES_KEY});

    // The state is an id rather than an index, so that a refresh that adds pieces keeps the same one on the screen.
    const [pieceId, setPieceId] = useState(initialPieceId);
    const pieces = feed.status === 'ready' ? sortFanArt(feed.bodies.pieces) : [];
    const index = pieces.findIndex(({id}) => id === pieceId);

    function selectIndex(selectedIndex) {
        setPieceId(pieces[selectedIndex].id);
    }

    function renderPiece({roster}) {
        if (index === -1) {
            return (
                <EmptyState
                    actionLabel="Go back"
                    icon={ImageOff}
                    message="This piece is no longer in the gallery."
                    onAction={onClose}
                    title="Fan art not found"
                />
            );
        }

        return (
            <>
                <FanArtPager index={index} onChangeIndex={selectIndex} pieces={pieces} roster={roster} />
                <FanArtCredit hero={findRelatedHero(roster, pieces[index].heroId)} onOpenHero={onOpenHero} piece={pieces[index]} />
            </>
        );
    }

    return (
        <Screen testID="fan-art-viewer-screen">
            <StackHeader onClose={onClose}>{index !== -1 && <PageStepper index={index} onChangeIndex={selectIndex} pageCount={pieces.length} />}</StackHeader>
            <LastUpdatedBanner feed={feed} />
            <FeedContent feed={feed} skeleton={SKELETON}>
                {renderPiece}
            </FeedContent>
        </Screen>
    );
}
