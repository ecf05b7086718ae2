import {EntranceView} from '#app/components/EntranceView.js';
import {Icon} from '#app/components/Icon.js';
import {ProgressRing} from '../ProgressRing.js';
import {Countdown} from './Countdown.js';
import {OUTCOME_MARKS} from './outcomeMarks.js';

const STROKE_WIDTH = 4;

/** The countdown while the question is open, and then the mark of its outcome. */
export function StatusRing({response, size}) {
    if (response === null) {
        return <Countdown size={size} strokeWidth={STROKE_WIDTH} />;
    }

    const mark = OUTCOME_MARKS[response.outcome];

    return (
        <ProgressRing color={mark.color} fraction={1} size={size} strokeWidth={STROKE_WIDTH}>
            <EntranceView initialScale={0.5}>
                <Icon size={24} {...mark} />
            </EntranceView>
        </ProgressRing>
    );
}
