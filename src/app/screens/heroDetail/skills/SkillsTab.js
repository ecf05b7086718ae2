import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {EmptyFeed} from '#app/components/feed/EmptyFeed.js';
import {ListCard} from '#app/components/layout/ListCard.js';
import {MessageCard} from '#app/components/layout/MessageCard.js';
import {Section} from '#app/components/layout/Section.js';
import {listHeroCombos, listHeroSkills} from '#core/heroDetail/heroContent.js';
import {ComboCard} from './ComboCard.js';
import {SkillRow} from './SkillRow.js';

export function SkillsTab({hero, feed}) {
    const {roster} = feed.bodies;
    const skills = listHeroSkills(roster.skills, hero.id);
    const combos = listHeroCombos(roster.combos, hero.id);

    if (skills.length === 0 && combos.length === 0) {
        return <EmptyFeed feed={feed} icon={Sparkles} message={`Skills and combos for ${hero.name} haven’t been published.`} title="No skills yet" />;
    }

    return (
        <>
            {skills.length > 0 && (
                <Section label="Skills">
                    <ListCard>
                        {skills.map((skill) => (
                            <SkillRow key={skill.id} skill={skill} />
                        ))}
                    </ListCard>
                </Section>
            )}
            <Section label="Combos">
                {combos.length === 0 && <MessageCard icon={ListOrdered} message={`No combos are published for ${hero.name} yet.`} />}
                {combos.map((combo) => (
                    <ComboCard combo={combo} key={combo.id} />
                ))}
            </Section>
        </>
    );
}
