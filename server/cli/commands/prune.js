import {Command} from 'commander';
import {readDatabaseUrl, runWithClient} from '../../database/connection.js';
import {pruneReleases} from '../../publishing/pruneReleases.js';
import {parseIntegerArgument} from '../parseIntegerArgument.js';

const DEFAULT_KEEP_DAYS = 30;

async function runPrune({keepDays}) {
    const {releaseCount, mediaFileCount} = await runWithClient(readDatabaseUrl(process.env), (client) => pruneReleases(client, keepDays));

    console.log(`Releases deleted: ${releaseCount}. Media files deleted: ${mediaFileCount}.`);
}

export function createPruneCommand() {
    return new Command('prune')
        .summary('delete old releases')
        .description(
            'Permanently delete old releases from the database at DATABASE_URL, with the media that only they use. ' +
                'The active release and the default target of rollback are always kept.',
        )
        .option('--keep-days <count>', 'keep every release that was active within this many days', parseIntegerArgument, DEFAULT_KEEP_DAYS)
        .action(runPrune);
}
