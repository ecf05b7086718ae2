import {Command} from 'commander';
import {readDatabaseUrl, runWithClient} from '../../database/connection.js';
import {rollBackRelease} from '../../publishing/rollBackRelease.js';
import {parseIntegerArgument} from '../parseIntegerArgument.js';

async function runRollback(requestedReleaseId) {
    const {releaseId, replacedReleaseId} = await runWithClient(readDatabaseUrl(process.env), (client) => rollBackRelease(client, requestedReleaseId));

    if (releaseId === replacedReleaseId) {
        console.log(`Release ${releaseId} is already active.`);
    } else {
        console.log(`Release ${releaseId} is active. To undo this, run: npm run content -- rollback ${replacedReleaseId}`);
    }
}

export function createRollbackCommand() {
    return new Command('rollback')
        .summary('make a stored release active again')
        .description('Make a release in the database at DATABASE_URL active again. No release is deleted, and your content directory is not changed.')
        .argument(
            '[release]',
            'a number from the history command (default: the release that the active one replaced when it was published)',
            parseIntegerArgument,
        )
        .action(runRollback);
}
