import * as v from 'valibot';
import {decodeRecord, encodeRecord} from '../recordFormat.js';

const definition = {schema: v.object({names: v.array(v.string())}), defaultValue: {names: []}, migrations: [(name) => [name], (names) => ({names})]};

test('writes the version that follows the last migration', () => {
    expect(encodeRecord(definition, {names: []})).toEqual({schemaVersion: 3, value: {names: []}});
});

test('returns the default value when nothing is stored', () => {
    expect(decodeRecord(definition, null)).toEqual({status: 'ready', value: {names: []}});
});

test.each([
    [1, 'Lys'],
    [2, ['Lys']],
    [3, {names: ['Lys']}],
])('opens version %i', (schemaVersion, value) => {
    expect(decodeRecord(definition, {schemaVersion, value})).toEqual({status: 'ready', value: {names: ['Lys']}});
});

test('reports a record of a later version', () => {
    expect(decodeRecord(definition, {schemaVersion: 4, value: {names: []}})).toEqual({status: 'newer'});
});

test.each([{names: []}, {schemaVersion: 3, value: {names: [7]}}, 'text'])('reports %j as unreadable', (storedRecord) => {
    expect(decodeRecord(definition, storedRecord)).toEqual({status: 'unreadable'});
});
