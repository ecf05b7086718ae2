import {groupElements} from '../../src/core/collections.js';
import {formatCount} from '../../src/core/format/numbers.js';

const MAX_LINES_PER_GROUP = 10;
const MAX_LINE_COUNT = 100;
const MAX_LISTED_LINE_NUMBERS = 5;

/** Formats errors with the same file and message as one line. */
function formatRepeatedError([{file, line, message}, ...repeats]) {
    const text = `${file}${line === null ? '' : `:${line}`}: ${message}`;

    if (repeats.length === 0) {
        return text;
    }

    const lineNumbers = repeats.slice(0, MAX_LISTED_LINE_NUMBERS).map((error) => error.line);
    const remainder = repeats.length > lineNumbers.length ? ` and ${repeats.length - lineNumbers.length} more` : '';

    return `${text} (also on ${repeats.length === 1 ? 'line' : 'lines'} ${lineNumbers.join(', ')}${remainder})`;
}

/** Returns the report lines for the `errors` of one file and field, each with the number of errors that it stands for. */
function formatErrorGroup(errors) {
    const [{file, field}] = errors;
    const repeatedErrors = [...groupElements(errors, (error) => error.message).values()];
    const lines = repeatedErrors.slice(0, MAX_LINES_PER_GROUP).map((repeats) => ({text: formatRepeatedError(repeats), errorCount: repeats.length}));
    const errorCount = repeatedErrors.slice(MAX_LINES_PER_GROUP).flat().length;

    return errorCount === 0 ? lines : [...lines, {text: `${file}: … and ${formatCount(errorCount, 'more error')}${field ? ` in ${field}` : ''}`, errorCount}];
}

/**
 * Formats `errors` as `file:line: message` lines, grouped by file and field, and capped. Returns an empty string for no errors.
 *
 * @param {import('./release.js').ContentError[]} errors
 */
export function formatErrors(errors) {
    if (errors.length === 0) {
        return '';
    }

    const lines = [...groupElements(errors, ({file, field}) => `${file}\n${field}`).values()].flatMap(formatErrorGroup);
    const hiddenCount = lines.slice(MAX_LINE_COUNT).reduce((sum, line) => sum + line.errorCount, 0);
    const fileCount = new Set(errors.map((error) => error.file)).size;

    return [
        ...lines.slice(0, MAX_LINE_COUNT).map((line) => line.text),
        ...(hiddenCount > 0 ? [`… and ${formatCount(hiddenCount, 'more error')}`] : []),
        `${formatCount(errors.length, 'error')} in ${formatCount(fileCount, 'file')}`,
    ].join('\n');
}

function formatOmissionGroup(omissions) {
    const lines = omissions.slice(0, MAX_LINES_PER_GROUP).map(({file, reason}) => `  ${file}: ${reason}`);
    const hiddenCount = omissions.length - lines.length;

    return hiddenCount === 0 ? lines : [...lines, `  … and ${formatCount(hiddenCount, 'more file')} for the same reason`];
}

/**
 * Formats `omissions` as a list. Files with the same reason are capped. Returns an empty string for no omissions.
 *
 * @param {import('./release.js').Omission[]} omissions
 */
export function formatOmissions(omissions) {
    const lines = [...groupElements(omissions, (omission) => omission.reason).values()].flatMap(formatOmissionGroup);

    return lines.length === 0 ? '' : ['Left out:', ...lines].join('\n');
}
