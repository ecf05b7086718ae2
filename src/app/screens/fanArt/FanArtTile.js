import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Touchable} from '#app/components/controls/Touchable.js';
import {FeedImage} from '#app/components/feed/FeedImage.js';
import {Text} from '#app/components/Text.js';
import {RADIUS, SPACING} from '#app/theme/metrics.js';
import {MAX_COLUMN_FONT_SCALE} from '#app/theme/typography.js';
import {describeFanArt} from '#core/news/newsLabels.js';
import {useThumbnailSize} from './gridLayout.js';

export const FanArtTile = memo(function FanArtTile({piece, hero, onPress}) {
    const thumbnailSize = useThumbnailSize();

    return (
        <Touchable
            aria-label={describeFanArt(piece, hero)}
            onPress={() => onPress(piece.id)}
            style={{width: thumbnailSize.width}}
            testID={`fan-art-tile-${piece.id}`}>
            <FeedImage path={piece.imageUrl} placeholderSize={64} resizeMethod="resize" style={[styles.thumbnail, thumbnailSize]} testID="fan-art-thumbnail" />
            <Text maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE} numberOfLines={1} variant="detailEmphasis">
                {piece.artistHandle}
            </Text>
            {hero && (
                <Text color="textSecondary" numberOfLines={1} variant="caption">
                    {hero.name}
                </Text>
            )}
        </Touchable>
    );
});

const styles = StyleSheet.create({
    thumbnail: {borderRadius: RADIUS.card, marginBottom: SPACING.xs},
});
