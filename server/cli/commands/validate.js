import {Command} from 'commander';
import {HEROES_KEY} from '../../../src/core/feed/feedKeys.js';
import {formatCount} from '../../../src/core/format/numbers.js';
import {buildRelease} from '../../content/buildRelease.js';
import {formatErrors, formatOmissions} from '../../content/formatReport.js';

const HELP_TEXT = `
Reports each error with its file, line and field, and exits with status 1 if there is any.
Also lists what a release would leave out, such as posts dated in the future. Needs no database.

Example:
  npm run content -- validate my-content`;

async function validateContent(directory) {
    const {errors, omissions, release} = await buildRelease(directory);

    if (omissions.length > 0) {
        console.log(formatOmissions(omissions));
    }

    if (release === null) {
        throw new Error(formatErrors(errors));
    }

    const heroCount = formatCount(release.resources.get(HEROES_KEY).recordCount, 'hero', 'heroes');
    console.log(
        `${directory} is valid: ${heroCount}, ${formatCount(release.resources.size, 'feed response')}, ${formatCount(release.media.size, 'media file')}.`,
    );
}

export function createValidateCommand() {
    return new Command('validate')
        .description('check a content directory without publishing it')
        .argument('<directory>', 'the content directory')
        .addHelpText('after', HELP_TEXT)
        .action(validateContent);
}
