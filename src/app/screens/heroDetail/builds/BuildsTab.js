import Hammer from 'lucide-react-native/icons/hammer';
import {EmptyFeed} from '#app/components/feed/EmptyFeed.js';
import {listHeroBuilds} from '#core/heroDetail/heroContent.js';
import {BuildSkeleton} from '../skeletons/BuildSkeleton.js';
import {TabFeedContent} from '../TabFeedContent.js';
import {BuildCard} from './BuildCard.js';

export function BuildsTab({hero, items, feed}) {
    function renderBuilds({builds}) {
        const heroBuilds = listHeroBuilds(builds, items, hero.id);

        if (heroBuilds.length === 0) {
            return <EmptyFeed feed={feed} icon={Hammer} message={`Item sets for ${hero.name} haven’t been published.`} title="No builds yet" />;
        }

        return heroBuilds.map((build) => <BuildCard build={build} key={build.id} />);
    }

    return (
        <TabFeedContent feed={feed} skeleton={<BuildSkeleton />}>
            {renderBuilds}
        </TabFeedContent>
    );
}
