import {memoizeByObject} from '../collections.js';
import {parseRichText} from '../richText/parseRichText.js';

/** Returns the cached blocks of the body of `post`. A fair-play post has no links, so that it cannot lead to a cheat tool. */
export const parsePostBody = memoizeByObject((post) => parseRichText(post.body, {allowsLinks: post.category !== 'fairPlay'}));
