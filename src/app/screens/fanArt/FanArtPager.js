import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FeedImage} from '#app/components/feed/FeedImage.js';
import {Pager} from '#app/components/Pager.js';
import {describeFanArt} from '#core/news/newsLabels.js';
import {findRelatedHero} from '#core/news/newsLists.js';

/** Fills the free space with one uncropped piece at a time. */
export function FanArtPager({pieces, roster, index, onChangeIndex}) {
    const {width} = useWindowDimensions();
    const [height, setHeight] = useState();

    function renderPiece(piece) {
        return (
            <View
                accessible
                aria-label={describeFanArt(piece, findRelatedHero(roster, piece.heroId))}
                role="img"
                style={{height, width}}
                testID={`fan-art-page-${piece.id}`}>
                <FeedImage path={piece.imageUrl} placeholderSize={120} resizeMode="contain" style={styles.image} testID="fan-art-image" />
            </View>
        );
    }

    return (
        <View onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)} style={styles.frame}>
            <Pager index={index} items={pieces} key={width} onChangeIndex={onChangeIndex} pageWidth={width} renderPage={renderPiece} testID="fan-art-pager" />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {flex: 1},
    image: {backgroundColor: 'transparent', flex: 1},
});
