import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {useState} from 'react';
import {Button} from '#app/components/controls/Button.js';
import {DeferredContent} from '#app/components/DeferredContent.js';
import {FeedContent} from '#app/components/feed/FeedContent.js';
import {LastUpdatedBanner} from '#app/components/feed/LastUpdatedBanner.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {useFeed} from '#app/hooks/useFeed.js';
import {HEROES_KEY} from '#core/feed/feedKeys.js';
import {indexHeroesById} from '#core/heroes/roster.js';
import {HeroStatsPanel} from '../matchLog/HeroStatsPanel.js';
import {BuildsTab} from './builds/BuildsTab.js';
import {CollapsingLayout} from './CollapsingLayout.js';
import {combineFeeds} from './combineFeeds.js';
import {GuidesTab} from './guides/GuidesTab.js';
import {HeroBackdrop} from './header/HeroBackdrop.js';
import {HeroHeader} from './header/HeroHeader.js';
import {HeroTabs} from './header/HeroTabs.js';
import {StarButton} from './header/StarButton.js';
import {HeroDetailSkeleton} from './HeroDetailSkeleton.js';
import {HeroNotFound} from './HeroNotFound.js';
import {LoreTab} from './lore/LoreTab.js';
import {OverviewTab} from './overview/OverviewTab.js';
import {SkillsTab} from './skills/SkillsTab.js';
import {TabContent} from './TabContent.js';
import {useHeroStatistics} from './useHeroStatistics.js';
import {useTabFeeds} from './useTabFeeds.js';

export function HeroDetailScreen({heroId, initialTab = 'overview', onBack, onCompare, onOpenHero, onOpenGuide, onOpenPost, onLogMatch, onOpenMatches}) {
    const [tab, setTab] = useState(initialTab);
    const rosterFeed = useFeed({roster: HEROES_KEY});
    const statistics = useHeroStatistics();
    const {tabFeed, newsFeed} = useTabFeeds(tab, statistics);
    const feed = combineFeeds([rosterFeed, statistics.statsFeed, statistics.matrixFeed, tabFeed, newsFeed]);
    const {roster} = feed.bodies;
    const hero = roster && indexHeroesById(roster.heroes).get(heroId);

    if (!hero) {
        return (
            <Screen testID="hero-detail-screen">
                <StackHeader onBack={onBack} />
                <FeedContent feed={feed} skeleton={<HeroDetailSkeleton />}>
                    {() => <HeroNotFound onBack={onBack} />}
                </FeedContent>
            </Screen>
        );
    }

    return (
        <Screen isTopInsetIgnored testID="hero-detail-screen">
            <CollapsingLayout
                actions={
                    <>
                        <Button icon={ArrowLeftRight} isCompact label="Compare" onPress={onCompare} variant="text" />
                        <StarButton hero={hero} />
                    </>
                }
                backdrop={<HeroBackdrop hero={hero} />}
                contentKey={tab}
                header={
                    <HeroHeader
                        filterLabel={statistics.statsFilterLabel}
                        hero={hero}
                        stats={statistics.statsFeed.bodies.stats}
                        status={statistics.statsFeed.status}
                    />
                }
                onBack={onBack}
                onRefresh={feed.refreshAll}
                tabs={<HeroTabs onChange={setTab} value={tab} />}
                title={hero.name}>
                <LastUpdatedBanner feed={feed} />
                <DeferredContent>
                    <TabContent>
                        {tab === 'overview' && (
                            <OverviewTab hero={hero} heroes={roster.heroes} onOpenHero={onOpenHero} statistics={statistics} trendsFeed={tabFeed} />
                        )}
                        {tab === 'skills' && <SkillsTab feed={tabFeed} hero={hero} />}
                        {tab === 'builds' && <BuildsTab feed={tabFeed} hero={hero} items={roster.items} />}
                        {tab === 'guides' && (
                            <GuidesTab feed={tabFeed} hero={hero} onOpenGuide={onOpenGuide} onOpenPost={onOpenPost} posts={newsFeed.bodies.posts} />
                        )}
                        {tab === 'lore' && <LoreTab feed={tabFeed} hero={hero} />}
                        {tab === 'myStats' && <HeroStatsPanel heroId={heroId} onLogMatch={onLogMatch} onOpenMatches={onOpenMatches} />}
                    </TabContent>
                </DeferredContent>
            </CollapsingLayout>
        </Screen>
    );
}
