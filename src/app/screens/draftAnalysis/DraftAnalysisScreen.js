import {ConnectOnce} from '#app/components/feed/ConnectOnce.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useRecord} from '#app/hooks/useRecord.js';
import {draftRecord} from '#core/draft/draftRecord.js';
import {useDraftData} from '../draft/useDraftData.js';
import {AnalysisContent} from './AnalysisContent.js';
import {AnalysisSkeleton} from './AnalysisSkeleton.js';

export function DraftAnalysisScreen({onOpenHero, onBack}) {
    const draft = useRecord(draftRecord).value;
    const {feed, filterName, input} = useDraftData(draft);
    const placeholder = feed.status === 'unavailable' ? <ConnectOnce feed={feed} /> : <AnalysisSkeleton />;

    return (
        <Screen testID="draft-analysis-screen">
            <StackHeader onBack={onBack} title="Draft Analysis" />
            <LastUpdatedBanner feed={feed} />
            {input === null ? placeholder : <AnalysisContent filterName={filterName} input={input} onOpenHero={onOpenHero} onRefresh={feed.refreshAll} />}
        </Screen>
    );
}
