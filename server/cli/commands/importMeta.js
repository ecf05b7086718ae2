import path from 'node:path';
import {Command} from 'commander';
import {formatCount} from '../../../src/core/format/numbers.js';
import {formatErrors, formatOmissions} from '../../content/formatReport.js';
import {importMeta} from '../../content/importMeta.js';

const HELP_TEXT = `
The table needs a hero column (id, name or alias) and win, pick and ban rates; matches are optional.
--rank, --region and --date apply to every row and override the table's column of that name.
Leave one out to read that column. The output is meta-<date>-<rank>-<region>.csv.

Example:
  npm run content -- import-meta weekly.csv --into my-content --rank Mythic --region Global --date 2026-11-23`;

async function importMetaFile(inputFile, options) {
    const {errors, omissions, output} = await importMeta(inputFile, options);

    if (output === null) {
        throw new Error(`${formatErrors(errors)}\nNothing was written.`);
    }

    if (omissions.length > 0) {
        console.log(formatOmissions(omissions));
    }

    console.log(`Wrote ${formatCount(output.rowCount, 'row')} to ${path.join(options.into, output.file)}`);
}

export function createImportMetaCommand() {
    return new Command('import-meta')
        .description('convert a table of win, pick and ban rates into a meta*.csv file')
        .argument('<file>', 'the table, as CSV')
        .requiredOption('--into <directory>', 'the content directory, whose heroes.csv resolves hero names')
        .option('--rank <rank>', 'the rank of the rows, such as Mythic')
        .option('--region <region>', 'the region of the rows, such as Global')
        .option('--date <date>', 'the data date of the rows, such as 2026-11-23')
        .option('--percent', 'read rates without a % sign as percentages: 0.25 is 0.25%')
        .option('--overwrite', 'replace the output file of an earlier import')
        .addHelpText('after', HELP_TEXT)
        .action(importMetaFile);
}
