import {FeedImage} from '#app/components/feed/FeedImage.js';
import {IconArtwork} from '#app/components/IconArtwork.js';
import {CATEGORY_ARTWORK} from './categoryArtwork.js';

/** The first image of `post`, or the artwork of its category when it has none. `style` must set the size. */
export function PostCover({post, iconSize, style}) {
    if (post.imageUrls.length === 0) {
        return <IconArtwork {...CATEGORY_ARTWORK[post.category]} iconSize={iconSize} style={style} />;
    }

    return <FeedImage path={post.imageUrls[0]} placeholderSize={iconSize} resizeMethod="resize" style={style} testID="post-cover" />;
}
