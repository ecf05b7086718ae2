import {Command} from 'commander';
import {buildRelease} from '../../content/buildRelease.js';
import {formatErrors, formatOmissions} from '../../content/formatReport.js';
import {readDatabaseUrl, runWithClient} from '../../database/connection.js';
import {formatChanges, formatRemovals} from '../../publishing/formatComparison.js';
import {planPublication, publishRelease} from '../../publishing/publishRelease.js';

async function buildValidRelease(contentDirectory) {
    const {errors, omissions, release} = await buildRelease(contentDirectory, {onProgress: console.log});

    if (release === null) {
        throw new Error(`${formatErrors(errors)}\nNothing was published.`);
    }

    if (omissions.length > 0) {
        console.log(formatOmissions(omissions));
    }

    return release;
}

function reportPublication({status, previousReleaseId, releaseId, changes, removals}) {
    if (status === 'unchanged') {
        console.log(`\nNo changes: release ${previousReleaseId} already has this content.`);
        return;
    }

    console.log(previousReleaseId === null ? '\nContent of the first release:' : `\nChanges since release ${previousReleaseId}:`);
    console.log(`${formatChanges(changes)}\n`);

    if (status === 'blocked') {
        throw new Error(
            `This release removes content:\n${formatRemovals(removals)}\nNothing was published. If you intend these removals, add --allow-removals.`,
        );
    }

    if (removals.length > 0) {
        console.log(`Allowed removals:\n${formatRemovals(removals)}\n`);
    }

    console.log(status === 'published' ? `Published release ${releaseId}.` : 'Dry run: nothing was published.');
}

async function runPublish(contentDirectory, {dryRun, allowRemovals}) {
    // Connecting first reports a wrong DATABASE_URL before the slow build.
    const publication = await runWithClient(readDatabaseUrl(process.env), async (client) => {
        const release = await buildValidRelease(contentDirectory);

        return dryRun ? planPublication(client, release, {allowRemovals}) : publishRelease(client, release, {allowRemovals, onProgress: console.log});
    });

    reportPublication(publication);
}

export function createPublishCommand() {
    return new Command('publish')
        .summary('publish a content directory as a new release')
        .description('Validate a content directory and make it the active release in the database at DATABASE_URL. Unchanged content creates no release.')
        .argument('<directory>', 'the content directory')
        .option('--dry-run', 'show what would change, and publish nothing')
        .option('--allow-removals', 'publish even if a resource becomes empty, or heroes leave the roster or a meta table')
        .action(runPublish);
}
