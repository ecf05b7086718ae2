import {Text} from '#app/components/Text.js';

export function Caption(textProps) {
    return <Text color="textSecondary" variant="caption" {...textProps} />;
}
