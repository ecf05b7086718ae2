import {Command} from 'commander';
import {writeTemplate} from '../../content/writeTemplate.js';

const HELP_TEXT = `
Writes one fictional example of each kind of file. docs/content-directory.md describes the formats.

Example:
  npm run content -- init my-content`;

async function initializeContent(directory) {
    if (!(await writeTemplate(directory))) {
        throw new Error(`${directory} is not empty, so nothing was written. Name a new or empty directory.`);
    }

    console.log(`Wrote example content to ${directory}. Edit it, then run: npm run content -- validate ${directory}`);
}

export function createInitCommand() {
    return new Command('init')
        .description('write a small valid content directory to start from')
        .argument('<directory>', 'a new or empty directory')
        .addHelpText('after', HELP_TEXT)
        .action(initializeContent);
}
