import {StyleSheet} from 'react-native';
import {EntranceView} from '#app/components/EntranceView.js';
import {FeedImage} from '#app/components/feed/FeedImage.js';
import {RADIUS} from '#app/theme/metrics.js';
import {getAnswerHero} from '#core/quiz/questions.js';
import {AttributesClue} from './AttributesClue.js';
import {FlexibleArea} from './FlexibleArea.js';
import {TextClue} from './TextClue.js';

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
        case 'attributes':
            return (
                <FlexibleArea maxHeight={440} minHeight={240}>
                    {(height) => <AttributesClue height={height} hero={getAnswerHero(question)} key={questionIndex} />}
                </FlexibleArea>
            );
        default:
            return <TextClue clue={question.clue} key={questionIndex} mode={mode} />;
    }
}

const styles = StyleSheet.create({
    portrait: {borderRadius: RADIUS.sheet},
});
