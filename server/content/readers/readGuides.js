import {parseFrontMatter, readDocuments} from '../documents/readDocuments.js';
import {renderMarkdown} from '../documents/renderMarkdown.js';
import {parseDate} from '../values/dates.js';
import {parseId, parseSingleLine} from '../values/text.js';

async function readGuide(source, document, {parseHeroId, mediaLibrary}) {
    const frontMatter = parseFrontMatter(source, document, {
        heroId: {parse: parseHeroId},
        title: {parse: parseSingleLine},
        publishedAt: {parse: parseDate},
        video: {parse: parseSingleLine, isOptional: true},
    });

    if (frontMatter === null) {
        return null;
    }

    const {values, body, getLocation} = frontMatter;
    const html = await renderMarkdown(source, body, mediaLibrary);

    if (values.video === null && body.text.trim() === '') {
        source.addError({file: body.file, line: body.firstLine, field: 'body'}, 'is required in a guide without a video');
    }

    const record = {
        id: document.id,
        heroId: values.heroId,
        kind: values.video ? 'video' : 'article',
        title: values.title,
        body: html === '' ? null : html,
        videoId: values.video ? await mediaLibrary.loadVideoId(values.video, getLocation('video')) : null,
        publishedAt: values.publishedAt,
    };

    return {file: document.file, record};
}

/** Returns entries whose records are Guides, sorted by id. */
export async function readGuides(source, files, references) {
    const documents = await readDocuments(source, files, parseId);
    const entries = await Promise.all(documents.map((document) => readGuide(source, document, references)));

    return entries.filter((entry) => entry !== null);
}
