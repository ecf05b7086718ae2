import {StyleSheet, View} from 'react-native';
import {RADIUS} from '#app/theme/metrics.js';
import {DEFAULT_IMAGE_SIZE} from '#core/feed/richText.js';
import {FeedImage} from '../feed/FeedImage.js';

/** An image at the width of the body, or at its own width when that is smaller. */
export function ImageBlock({block: {path, description, size}}) {
    const {width, height} = size ?? DEFAULT_IMAGE_SIZE;
    const accessibilityProps = description === '' ? null : {accessible: true, 'aria-label': description, role: 'img'};

    return (
        <View style={{maxWidth: width}} {...accessibilityProps}>
            <FeedImage path={path} resizeMode="contain" style={[styles.image, {aspectRatio: width / height}]} testID="rich-text-image" />
        </View>
    );
}

const styles = StyleSheet.create({
    image: {borderRadius: RADIUS.control, width: '100%'},
});
