import {Text} from '#app/components/Text.js';
import {CATEGORY_LABELS} from '#core/news/newsLabels.js';

export function CategoryLabel({category}) {
    return (
        <Text color="accent" variant="sectionLabel">
            {CATEGORY_LABELS[category]}
        </Text>
    );
}
