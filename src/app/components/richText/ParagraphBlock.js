import {StyleSheet} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {MAX_PARAGRAPH_FONT_SCALE} from '#app/theme/typography.js';
import {Text} from '../Text.js';
import {TextSpan} from './TextSpan.js';

const VARIANT_BY_HEADING_LEVEL = {2: 'title', 3: 'number', 4: 'emphasis'};

export function ParagraphBlock({block: {spans, headingLevel}, textVariant}) {
    const content = spans.map((span, spanIndex) => <TextSpan key={spanIndex} span={span} />);

    if (headingLevel === undefined) {
        return <Text variant={textVariant}>{content}</Text>;
    }

    return (
        <Text maxFontSizeMultiplier={MAX_PARAGRAPH_FONT_SCALE} role="heading" style={styles.heading} variant={VARIANT_BY_HEADING_LEVEL[headingLevel]}>
            {content}
        </Text>
    );
}

const styles = StyleSheet.create({
    heading: {marginBottom: -SPACING.xs, marginTop: SPACING.sm},
});
