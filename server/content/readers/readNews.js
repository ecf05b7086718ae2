import {NEWS_CATEGORIES} from '../../../src/core/feed/enums.js';
import {parseFrontMatter, readDocuments} from '../documents/readDocuments.js';
import {renderMarkdown, renderTextList} from '../documents/renderMarkdown.js';
import {parseDateTime} from '../values/dates.js';
import {quoteText} from '../values/invalidValue.js';
import {createEnumParser} from '../values/names.js';
import {parseCount} from '../values/numbers.js';
import {parseId, parseMultiline, parseSingleLine} from '../values/text.js';

/** A URL with a scheme, a host that starts with www, or a host with a path. A bare name such as Kai.gg can be a player's handle. */
const WEB_ADDRESS_PATTERN = /(?:https?:\/\/|\bwww\.|\b[a-z\d-]{1,63}\.[a-z]{2,24}\/)\S+/i;

const parseCategory = createEnumParser(NEWS_CATEGORIES, (category) => [`${category}s`]);

function createNewsFields(parseHeroId) {
    return {
        category: {parse: parseCategory},
        title: {parse: parseSingleLine},
        publishedAt: {parse: parseDateTime},
        images: {element: {parse: parseSingleLine}},
        costs: {element: {fields: {label: {parse: parseSingleLine}, diamonds: {parse: parseCount}}}},
        tips: {element: {parse: parseMultiline}},
        heroIds: {element: {parse: parseHeroId}},
        bannedHandles: {element: {parse: parseSingleLine}},
    };
}

async function readPost(source, document, {parseHeroId, mediaLibrary}) {
    const frontMatter = parseFrontMatter(source, document, createNewsFields(parseHeroId));

    if (frontMatter === null) {
        return null;
    }

    const {values, body, getLocation} = frontMatter;
    const {category, title, publishedAt, images = [], costs = [], tips = [], heroIds = [], bannedHandles = []} = values;

    function checkFairPlayText(text, location) {
        const address = category === 'fairPlay' ? text?.match(WEB_ADDRESS_PATTERN)?.[0] : undefined;

        if (address !== undefined) {
            source.addError(location, `must not contain a link in a fair-play post, received ${quoteText(address)}`);
        }
    }

    checkFairPlayText(title, getLocation('title'));
    costs.forEach((cost, index) => checkFairPlayText(cost?.label, getLocation(`costs[${index}].label`)));
    tips.forEach((tip, index) => checkFairPlayText(tip, getLocation(`tips[${index}]`)));
    bannedHandles.forEach((handle, index) => checkFairPlayText(handle, getLocation(`bannedHandles[${index}]`)));

    const html = await renderMarkdown(source, body, mediaLibrary, checkFairPlayText);
    const record = {
        id: document.id,
        category,
        title,
        body: bannedHandles.length === 0 ? html : html + renderTextList(bannedHandles),
        imageUrls: await Promise.all(images.map((image, index) => mediaLibrary.loadImageUrl(image, 'editorial', getLocation(`images[${index}]`)))),
        costs,
        tips,
        heroIds: [...new Set(heroIds)],
        publishedAt,
    };

    return {file: document.file, record};
}

/** Returns entries whose records are NewsPosts, sorted by id. */
export async function readNews(source, files, references) {
    const documents = await readDocuments(source, files, parseId);
    const entries = await Promise.all(documents.map((document) => readPost(source, document, references)));

    return entries.filter((entry) => entry !== null);
}
