import {compareStrings, sortNewestFirst} from '../../src/core/collections.js';

const nameCollator = new Intl.Collator('en');

/** Returns the records of `content` that are due at `source.now`, in feed order; equal dates stay in id order. The others are reported as omissions. */
export function selectCurrentRecords(source, content) {
    const nowDateTime = new Date(source.now).toISOString();

    /** `findOmissionReason` returns null for a record that belongs in the release. */
    function selectRecords(entries, findOmissionReason) {
        const records = [];

        for (const {file, record} of entries) {
            const reason = findOmissionReason(record);

            if (reason === null) {
                records.push(record);
            } else {
                source.addOmission(file, reason);
            }
        }

        return records;
    }

    function describeFutureDate(record, dateKey, currentDate) {
        return record[dateKey] !== null && record[dateKey] > currentDate ? `${dateKey} of ${record.id} is in the future (${record[dateKey]})` : null;
    }

    function describeFutureHero(hero) {
        const reason = describeFutureDate(hero, 'releaseDate', source.today);

        return reason === null ? null : `${reason}; its skills, combos, builds and statistics are left out with it`;
    }

    const heroes = selectRecords(content.heroEntries, describeFutureHero);
    const heroIds = new Set(heroes.map((hero) => hero.id));

    function describeUnreleasedHero({id, heroId}) {
        return heroId === null || heroIds.has(heroId) ? null : `${id} belongs to ${heroId}, whose releaseDate is in the future`;
    }

    function filterTables(tables, isReleased) {
        return tables.map((stats) => stats.filter(isReleased)).filter((stats) => stats.length > 0);
    }

    const heroDetails = content.heroDetails.filter(({heroId}) => heroIds.has(heroId));
    const guides = selectRecords(content.guideEntries, (guide) => describeFutureDate(guide, 'publishedAt', source.today) ?? describeUnreleasedHero(guide));
    const fanArt = selectRecords(content.fanArtEntries, (piece) => describeFutureDate(piece, 'addedAt', source.today) ?? describeUnreleasedHero(piece));
    const posts = selectRecords(content.postEntries, (post) => describeFutureDate(post, 'publishedAt', nowDateTime));

    return {
        heroes: heroes.sort((first, second) => nameCollator.compare(first.name, second.name) || compareStrings(first.id, second.id)),
        skills: heroDetails.flatMap((details) => details.skills),
        combos: heroDetails.flatMap((details) => details.combos),
        builds: heroDetails.flatMap((details) => details.builds),
        items: content.items,
        guides: sortNewestFirst(guides, 'publishedAt'),
        fanArt: sortNewestFirst(fanArt, 'addedAt'),
        posts: sortNewestFirst(posts, 'publishedAt').map((post) => ({...post, heroIds: post.heroIds.filter((heroId) => heroIds.has(heroId))})),
        metaTables: filterTables(content.metaTables, (stat) => heroIds.has(stat.heroId)),
        matchupTables: filterTables(content.matchupTables, (stat) => heroIds.has(stat.heroId) && heroIds.has(stat.otherHeroId)),
    };
}
