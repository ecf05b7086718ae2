import {StyleSheet} from 'react-native';
import {ListSkeleton} from '#app/components/layout/ListSkeleton.js';
import {SCREEN_MARGIN, SPACING} from '#app/theme/metrics.js';
import {MatchLogProblem} from './MatchLogProblem.js';
import {SummarySkeleton} from './SummarySkeleton.js';

/** Fills a screen while the match log's `status` is not `ready`. */
export function MatchLogFallback({status, onOpenSettings}) {
    if (status !== 'loading') {
        return <MatchLogProblem onOpenSettings={onOpenSettings} status={status} />;
    }

    return (
        <>
            <SummarySkeleton style={styles.summary} />
            <ListSkeleton />
        </>
    );
}

const styles = StyleSheet.create({
    summary: {marginBottom: SPACING.lg, marginHorizontal: SCREEN_MARGIN},
});
