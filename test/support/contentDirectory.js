import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import sharp from 'sharp';
import {buildRelease} from '../../server/content/buildRelease.js';
import {formatErrors} from '../../server/content/formatReport.js';

export const TEST_NOW = new Date(2027, 2, 20, 12).getTime();
export const HERO_HEADER = 'id,name,roles,lanes,durability,offense,abilityEffects,difficulty';
export const META_HEADER = 'heroId,rank,region,winRate,pickRate,banRate,matches,dataDate';
export const MATCHUP_HEADER = 'heroId,otherHeroId,relation,rank,periodDays,score,matches';

const DEFAULT_HERO_LINES = [
    `${HERO_HEADER},aliases`,
    'orsk,Orsk,Tank,Roam,90,30,60,20,The Wall',
    "vael-is,Vael'is,Mage,Mid,20,80,70,60,",
    'tey-run,Tey Run,Marksman,Gold,20,90,30,40,',
];

const createdDirectories = [];

/** Writes `files`, which maps relative paths to a string, a Buffer, an array of lines, or null for no file. */
export async function writeContentFiles(directory, files) {
    for (const [file, contents] of Object.entries(files).filter((entry) => entry[1] !== null)) {
        await mkdir(path.dirname(path.join(directory, file)), {recursive: true});
        await writeFile(path.join(directory, file), Array.isArray(contents) ? `${contents.join('\n')}\n` : contents);
    }
}

/** Returns a temporary directory with `files` and, unless they replace it, a heroes.csv with the ids orsk, vael-is and tey-run. */
export async function createContentDirectory(files = {}) {
    const directory = await mkdtemp(path.join(tmpdir(), 'lanecall-content-'));
    createdDirectories.push(directory);
    await writeContentFiles(directory, {'heroes.csv': DEFAULT_HERO_LINES, ...files});

    return directory;
}

/** Removes the directories that createContentDirectory created. Pass it to `afterAll`. */
export async function removeContentDirectories() {
    await Promise.all(createdDirectories.splice(0).map((directory) => rm(directory, {recursive: true, force: true})));
}

/** Builds a release from `files` at TEST_NOW. */
export async function buildContent(files) {
    return buildRelease(await createContentDirectory(files), {now: TEST_NOW});
}

/** Returns the parsed body at `feedKey` in a BuildResult. Throws the error report when the build failed. */
export function readFeedBody({errors, release}, feedKey) {
    if (release === null) {
        throw new Error(formatErrors(errors));
    }

    return JSON.parse(gunzipSync(release.resources.get(feedKey).gzipBody));
}

export async function buildFeedBody(files, feedKey) {
    return readFeedBody(await buildContent(files), feedKey);
}

export async function buildErrorReport(files) {
    return formatErrors((await buildContent(files)).errors);
}

/** Returns a sharp pipeline for an image of one colour. */
export function createImage({width = 16, height = 16, background = '#336699'} = {}) {
    return sharp({create: {width, height, channels: 4, background}}).png();
}
