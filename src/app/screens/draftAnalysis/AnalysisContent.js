import {FeedRefreshControl} from '#app/components/feed/FeedRefreshControl.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {summarizeTeam} from '#core/draft/analysis.js';
import {listBestPickLanes, listBestPicks, listSuggestedBans} from '#core/draft/bestPicks.js';
import {isSideFull} from '#core/draft/lineup.js';
import {LANES} from '#core/feed/enums.js';
import {BEST_PICK_EXPLANATION, describeMissingPicks} from '../draft/bestPick/bestPickText.js';
import {useLineupEditor} from '../draft/useLineupEditor.js';
import {MatchupGridSection} from './MatchupGridSection.js';
import {PickSection} from './PickSection.js';
import {TeamAverages} from './TeamAverages.js';
import {TeamProfile} from './TeamProfile.js';

const BAN_EXPLANATION =
    'These are the enemy’s best picks: heroes that win often, counter your allies and suit the enemies already chosen. ' +
    'Only heroes for a lane the enemy still needs are listed.';

export function AnalysisContent({input, filterName, onOpenHero, onRefresh}) {
    const {heroes, matrix, teams} = input;
    const editor = useLineupEditor(heroes);
    const summaries = {ally: summarizeTeam(matrix, teams.ally, teams.enemy), enemy: summarizeTeam(matrix, teams.enemy, teams.ally)};
    const hasPicks = teams.ally.length + teams.enemy.length > 0;
    const lanes = isSideFull(teams, 'ally') ? LANES : listBestPickLanes(input);
    const bestPicks = listBestPicks(input);
    const suggestedBans = listSuggestedBans(input);

    return (
        <ScrollContent refreshControl={<FeedRefreshControl onRefresh={onRefresh} />} testID="analysis-list">
            {hasPicks && <TeamAverages filterName={filterName} summaries={summaries} />}
            <MatchupGridSection filterName={filterName} matrix={matrix} teams={teams} />
            {hasPicks && <TeamProfile allyScores={summaries.ally.abilityScores} enemyScores={summaries.enemy.abilityScores} />}
            <PickSection
                emptyMessage={describeMissingPicks(bestPicks, teams, 'ally')}
                explanation={BEST_PICK_EXPLANATION}
                infoTitle="How best pick works"
                label={lanes.length === LANES.length ? 'Best next pick' : `Best next pick · ${lanes.join(', ')}`}
                onAdd={editor.addAlly}
                onOpenHero={onOpenHero}
                picks={bestPicks}
                side="ally"
            />
            <PickSection
                emptyMessage={describeMissingPicks(suggestedBans, teams, 'enemy')}
                explanation={BAN_EXPLANATION}
                infoTitle="How bans are suggested"
                label="Suggested bans"
                onAdd={editor.addBan}
                onOpenHero={onOpenHero}
                picks={suggestedBans}
                side="ban"
            />
        </ScrollContent>
    );
}
