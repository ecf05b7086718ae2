import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import YAML from 'yaml';
import {readSampleCsv, SAMPLE_CONTENT_DIRECTORY} from '../sampleFiles.js';

/**
 * @typedef {object} Artwork
 * @property {string} path Relative to the media directory.
 * @property {string} composition
 * @property {string} icon A name in @iconify-json/game-icons.
 * @property {string} [secondIcon]
 * @property {number} hue
 */

function listSkillIconPaths(heroId) {
    const filePath = path.join(SAMPLE_CONTENT_DIRECTORY, 'heroes', `${heroId}.yaml`);
    const heroDetails = existsSync(filePath) ? YAML.parse(readFileSync(filePath, 'utf8')) : null;

    return [...new Set(heroDetails?.skills?.map((skill) => skill.icon).filter(Boolean))];
}

/**
 * Returns the rows of art.csv, and an emblem for each skill. A skill's file name is its icon, and its hue is that of the hero's portrait.
 *
 * @returns {Artwork[]}
 */
export function listArtworks() {
    const listedArtworks = readSampleCsv('art.csv').map((row) => ({...row, hue: Number(row.hue)}));
    const hueByPath = new Map(listedArtworks.map((artwork) => [artwork.path, artwork.hue]));
    const skillArtworks = readSampleCsv('content/heroes.csv').flatMap((hero) =>
        listSkillIconPaths(hero.id).map((iconPath) => ({
            path: iconPath,
            composition: 'emblem',
            icon: path.parse(iconPath).name,
            hue: hueByPath.get(hero.portrait),
        })),
    );

    return [...listedArtworks, ...skillArtworks];
}
