import {AdSlot} from '#app/components/AdSlot.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {MatchLogContent} from './MatchLogContent.js';
import {MyHeroStatsList} from './MyHeroStatsList.js';
import {useMatches} from './useMatches.js';

export function MyHeroStatsScreen({onBack, onLogMatch, onEditMatch, onOpenHeroMatches, onOpenSettings}) {
    const {matches, status} = useMatches();

    return (
        <Screen testID="my-hero-stats-screen">
            <StackHeader onBack={onBack} title="My Hero Stats" />
            <MatchLogContent matches={matches} onLogMatch={onLogMatch} onOpenSettings={onOpenSettings} status={status}>
                <MyHeroStatsList matches={matches} onEditMatch={onEditMatch} onOpenHeroMatches={onOpenHeroMatches} />
            </MatchLogContent>
            <AdSlot />
        </Screen>
    );
}
