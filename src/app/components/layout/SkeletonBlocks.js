import {SkeletonBlock} from './SkeletonBlock.js';

/** Renders `count` equal SkeletonBlocks. */
export function SkeletonBlocks({count, ...blockProps}) {
    return Array.from({length: count}, (_, blockIndex) => <SkeletonBlock key={blockIndex} {...blockProps} />);
}
