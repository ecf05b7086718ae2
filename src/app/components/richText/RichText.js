import {memo, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {Divider} from '../layout/Divider.js';
import {CodeBlock} from './CodeBlock.js';
import {ImageBlock} from './ImageBlock.js';
import {ListBlock} from './ListBlock.js';
import {ParagraphBlock} from './ParagraphBlock.js';
import {QuoteBlock} from './QuoteBlock.js';
import {TableBlock} from './TableBlock.js';

/** Enough to fill a screen. The other blocks of a long body render afterwards, so that it opens without a delay. */
const INITIAL_BLOCK_COUNT = 20;

const COMPONENT_BY_TYPE = {paragraph: ParagraphBlock, list: ListBlock, quote: QuoteBlock, code: CodeBlock, image: ImageBlock, table: TableBlock, rule: Divider};

/** Blocks that contain other blocks receive this function as a prop, which avoids an import cycle. */
function renderBlocks(blocks, textVariant = 'paragraph') {
    return blocks.map((block, blockIndex) => {
        const Block = COMPONENT_BY_TYPE[block.type];

        return <Block block={block} key={blockIndex} renderBlocks={renderBlocks} textVariant={textVariant} />;
    });
}

/** @param {{blocks: import('#core/richText/blocks.js').Block[]}} props */
export const RichText = memo(function RichText({blocks}) {
    const blockCount = useDeferredValue(blocks.length, Math.min(blocks.length, INITIAL_BLOCK_COUNT));

    return (
        <View style={styles.body} testID="rich-text">
            {renderBlocks(blocks.slice(0, blockCount))}
        </View>
    );
});

const styles = StyleSheet.create({
    body: {gap: SPACING.md},
});
