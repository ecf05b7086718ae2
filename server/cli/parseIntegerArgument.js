import {InvalidArgumentError} from 'commander';

export function parseIntegerArgument(text) {
    if (!/^\d+$/.test(text)) {
        throw new InvalidArgumentError('It must be a non-negative integer.');
    }

    return Number(text);
}
