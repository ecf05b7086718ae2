import {isMap, isScalar, isSeq, LineCounter, parseDocument, Scalar} from 'yaml';
import {normalizeName} from '../../../src/core/heroes/normalizeName.js';
import {InvalidValue} from '../values/invalidValue.js';
import {suggestName} from '../values/names.js';
import {isNullText, parseField} from '../values/parseField.js';
import {findAlteration, QUOTE_ADVICE} from './yamlSyntax.js';

const SYNTAX_ADVICE = 'Check the indentation, and put quotes around a value that contains ": " or starts with punctuation';

/**
 * The expected structure of a YAML value: a scalar Field, a mapping with `fields`, or a list of `element`.
 * An absent list is empty.
 *
 * @typedef {import('../values/parseField.js').Field | {fields: Record<string, Shape>} | {element: Shape, minLength?: number, length?: number}} Shape
 */

function isEmptyNode(node) {
    return node === null || (isScalar(node) && isNullText(node.value ?? ''));
}

function convertScalar(reader, node, field, location) {
    if (node !== null && !isScalar(node)) {
        const cause = isMap(node) ? '": " or "{" as a mapping' : '"- " or "[" as a list';

        return reader.rejectValue(location, `must be text, but YAML reads its ${cause}. ${QUOTE_ADVICE}`);
    }

    const value = parseField(field, (node?.value ?? '').trim(), {decimalMark: '.', isLiteralBlock: node?.type === Scalar.BLOCK_LITERAL});

    return value instanceof InvalidValue ? reader.rejectValue(location, value.problem) : value;
}

function convertList(reader, node, {element, minLength = 0, length}, location) {
    if (!isSeq(node) && !isEmptyNode(node)) {
        return reader.rejectValue(location, 'must be a list. Write each entry on its own line after "- "');
    }

    const nodes = node?.items ?? [];

    if (length !== undefined && nodes.length !== length) {
        reader.rejectValue(location, `must have exactly ${length} entries, received ${nodes.length}`);
    } else if (nodes.length < minLength) {
        reader.rejectValue(location, `must have ${minLength} or more entries, received ${nodes.length}`);
    }

    return nodes.map((item, index) => convertNode(reader, item, element, {line: reader.getLine(item), field: `${location.field}[${index}]`}));
}

function convertMapping(reader, node, {fields}, location) {
    const keys = Object.keys(fields);
    const getFieldPath = (key) => (location.field === null ? key : `${location.field}.${key}`);

    if (!isMap(node) && !isEmptyNode(node)) {
        return reader.rejectValue(location, `${location.field === null ? 'the YAML ' : ''}must be "key: value" lines with the keys ${keys.join(', ')}`);
    }

    const pairByKey = new Map();

    for (const pair of node?.items ?? []) {
        const typedKey = String(pair.key);
        const key = keys.find((candidate) => normalizeName(candidate) === normalizeName(typedKey));
        const keyLocation = {line: reader.getLine(pair.key), field: getFieldPath(key ?? typedKey)};

        if (key === undefined) {
            reader.rejectValue(keyLocation, `is not one of the keys ${keys.join(', ')}. ${suggestName(typedKey, keys) || 'Remove it'}`);
        } else if (pairByKey.has(key)) {
            reader.rejectValue(keyLocation, `is a duplicate of the key on line ${reader.getLine(pairByKey.get(key).key)}`);
        } else {
            pairByKey.set(key, pair);
        }
    }

    const entries = keys.map((key) => {
        const pair = pairByKey.get(key);
        const line = pair === undefined ? location.line : reader.getLine(pair.key);

        return [key, convertNode(reader, pair?.value ?? null, fields[key], {line, field: getFieldPath(key)})];
    });

    return Object.fromEntries(entries);
}

function convertNode(reader, node, shape, location) {
    const alteration = node === null ? null : findAlteration(node, reader.yamlText);
    reader.lineByField.set(location.field, location.line);

    if (alteration !== null) {
        return reader.rejectValue(location, alteration);
    }

    if (shape.fields !== undefined) {
        return convertMapping(reader, node, shape, location);
    }

    return shape.element === undefined ? convertScalar(reader, node, shape, location) : convertList(reader, node, shape, location);
}

/**
 * Converts `yamlText`, which starts on the first line of `file`, to an object with `fields`. Scalars are read as text, so YAML never guesses a type.
 * An invalid value is reported and is undefined in `values`. Returns null when the text is not a YAML mapping.
 *
 * @param {Record<string, Shape>} fields
 * @returns {{values: object, getLocation: (field: string) => import('../release.js').SourceLocation} | null}
 */
export function parseYaml(source, file, yamlText, fields) {
    const lineCounter = new LineCounter();
    const document = parseDocument(yamlText, {schema: 'failsafe', lineCounter, prettyErrors: false, uniqueKeys: false});

    // The errors after the first are mostly its consequences.
    if (document.errors.length > 0) {
        const [{code, message, pos}] = document.errors;
        const problem = code === 'MULTIPLE_DOCS' ? 'a "---" line starts a second document. Remove it' : `${message}. ${SYNTAX_ADVICE}`;
        source.addError({file, line: lineCounter.linePos(pos[0]).line}, `the YAML is invalid: ${problem}`);

        return null;
    }

    const reader = {
        yamlText,
        lineByField: new Map(),
        getLine: (node) => lineCounter.linePos(node.range[0]).line,
        rejectValue(location, problem) {
            source.addError({file, ...location}, problem);

            return undefined;
        },
    };
    const values = convertNode(reader, document.contents, {fields}, {line: 1, field: null});

    return values === undefined ? null : {values, getLocation: (field) => ({file, line: reader.lineByField.get(field), field})};
}
