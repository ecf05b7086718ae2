import {StyleSheet} from 'react-native';
import {EntranceView} from '#app/components/EntranceView.js';
import {FeedImage} from '#app/components/feed/FeedImage.js';
import {Card} from '#app/components/layout/Card.js';
import {Text} from '#app/components/Text.js';
import {RADIUS} from '#app/theme/metrics.js';
import {getAnswerHero} from '#core/quiz/questions.js';
import {AttributesClue} from './AttributesClue.js';
import {FlexibleArea} from './FlexibleArea.js';
import {PositionClue} from './PositionClue.js';

export function Clue({mode, question, questionIndex}) {
    switch (mode) {
        case 'portrait':
            return (
                <FlexibleArea maxHeight={280} minHeight={120}>
                    {(height) => (
                        <EntranceView
                            accessible
                            aria-label="Portrait of the hero to guess"
                            initialScale={0.95}
                            key={questionIndex}
                            role="img"
                            testID="quiz-clue">
                            <FeedImage
                                path={question.clue}
                                placeholderSize={height / 2}
                                style={[styles.portrait, {height, width: height}]}
                                testID="quiz-portrait"
                            />
                        </EntranceView>
                    )}
                </FlexibleArea>
            );
        case 'name':
            return (
                <Card style={styles.nameCard} testID="quiz-clue">
                    <Text color="accent" style={styles.name} variant="tabTitle">
                        {question.clue}
                    </Text>
                </Card>
            );
        case 'attributes':
            return (
                <FlexibleArea maxHeight={440} minHeight={240}>
                    {(height) => <AttributesClue height={height} hero={getAnswerHero(question)} key={questionIndex} />}
                </FlexibleArea>
            );
        default:
            return (
                <FlexibleArea maxHeight={280} minHeight={120}>
                    {(height) => <PositionClue height={height} key={questionIndex} position={question.clue} />}
                </FlexibleArea>
            );
    }
}

const styles = StyleSheet.create({
    portrait: {borderRadius: RADIUS.sheet},
    nameCard: {borderRadius: RADIUS.sheet, flexGrow: 1, justifyContent: 'center'},
    name: {textAlign: 'center'},
});
