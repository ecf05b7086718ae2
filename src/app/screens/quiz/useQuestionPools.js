import {useMemo} from 'react';
import {useServices} from '#app/hooks/useServices.js';
import {createQuestionPool} from '#core/quiz/questionPool.js';
import {QUIZ_MODES} from '#core/quiz/quizRules.js';

/**
 * Returns the pool of each mode, in the order of QUIZ_MODES. While the feed is unreachable, only cached portraits count.
 *
 * @param {import('#app/hooks/useFeed.js').Feed} feed Has the body `roster`.
 * @returns {import('#core/quiz/questionPool.js').QuestionPool[]}
 */
export function useQuestionPools({bodies: {roster}, isOutdated}) {
    const {mediaCache} = useServices();

    return useMemo(() => {
        const isImageAvailable = (path) => !isOutdated || mediaCache.getLocalUri(path) !== null;

        return QUIZ_MODES.map((mode) => createQuestionPool(mode, roster?.heroes ?? [], isImageAvailable));
    }, [isOutdated, mediaCache, roster]);
}
