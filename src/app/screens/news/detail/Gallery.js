import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {FeedImage} from '#app/components/feed/FeedImage.js';
import {Pager} from '#app/components/Pager.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {PageIndicator} from './PageIndicator.js';

const PAGE_ASPECT_RATIO = 16 / 9;

/** The images at `paths`, uncropped and as wide as the screen. */
export function Gallery({paths}) {
    const {width} = useWindowDimensions();
    const [index, setIndex] = useState(0);

    function renderImage(path, imageIndex) {
        return (
            <View accessible aria-label={`Image ${imageIndex + 1} of ${paths.length}`} role="img">
                <FeedImage path={path} placeholderSize={72} resizeMode="contain" style={{height: width / PAGE_ASPECT_RATIO, width}} testID="gallery-image" />
            </View>
        );
    }

    return (
        <View style={styles.gallery}>
            <Pager index={index} items={paths} key={width} onChangeIndex={setIndex} pageWidth={width} renderPage={renderImage} testID="gallery" />
            {paths.length > 1 && <PageIndicator index={index} pageCount={paths.length} />}
        </View>
    );
}

const styles = StyleSheet.create({
    gallery: {gap: SPACING.md, marginHorizontal: -SCREEN_MARGIN},
});
