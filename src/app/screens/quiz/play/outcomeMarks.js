import Check from 'lucide-react-native/icons/check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import X from 'lucide-react-native/icons/x';

/** The icon and palette colour of each outcome. The option statuses `correct` and `wrong` use the same marks. */
export const OUTCOME_MARKS = {
    correct: {icon: Check, color: 'positive'},
    wrong: {icon: X, color: 'negative'},
    timeout: {icon: TimerOff, color: 'negative'},
};
