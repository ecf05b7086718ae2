import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';

/** Takes the position of a section's content when there is none. */
export function MessageCard({message}) {
    return (
        <Card>
            <Text color="textSecondary" variant="detail">
                {message}
            </Text>
        </Card>
    );
}
