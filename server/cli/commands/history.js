import {Command} from 'commander';
import moment from 'moment';
import {readDatabaseUrl, runWithClient} from '../../database/connection.js';
import {listReleases} from '../../database/releaseHistory.js';

const HEADER_ROW = ['Release', 'Published (UTC)', 'By', 'Changes'];

function formatTable(rows) {
    const columnWidths = HEADER_ROW.map((header, columnIndex) => Math.max(...rows.map((row) => row[columnIndex].length)));
    const formatRow = (row) => row.map((cell, columnIndex) => cell.padEnd(columnWidths[columnIndex])).join('  ');

    return rows.map((row) => formatRow(row).trimEnd()).join('\n');
}

function createRow({id, isActive, publishedAt, publishedBy, summary}) {
    return [isActive ? `${id} (active)` : String(id), moment.utc(publishedAt).format('YYYY-MM-DD HH:mm'), publishedBy, summary];
}

async function printHistory() {
    const releases = await runWithClient(readDatabaseUrl(process.env), listReleases);

    console.log(releases.length === 0 ? 'No release is published yet.' : formatTable([HEADER_ROW, ...releases.map(createRow)]));
}

export function createHistoryCommand() {
    return new Command('history')
        .summary('list the releases')
        .description('List the releases in the database at DATABASE_URL, newest first, with counts of what each added (+), changed (~) and removed (-).')
        .action(printHistory);
}
