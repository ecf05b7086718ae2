import {readdirSync} from 'node:fs';
import {ALL_RECORDS} from '../allRecords.js';

test('lists the definition in each *Record.js module of the core once', async () => {
    const modulePaths = readdirSync(new URL('../..', import.meta.url), {recursive: true}).filter((path) => path.endsWith('Record.js'));
    const definedKeys = [];

    for (const modulePath of modulePaths) {
        const exportedValues = Object.values(await import(`../../${modulePath}`));

        definedKeys.push(...exportedValues.filter((value) => value.migrations).map((definition) => definition.key));
    }

    expect(ALL_RECORDS.map((definition) => definition.key).sort()).toEqual([...new Set(definedKeys)].sort());
});
