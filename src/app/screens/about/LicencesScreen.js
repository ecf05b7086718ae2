import {useCallback, useState} from 'react';
import {FlatList} from 'react-native';
import {Divider} from '#app/components/layout/Divider.js';
import {Screen} from '#app/components/layout/Screen.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {LicenceRow} from './LicenceRow.js';
// `npm run licences` writes this file.
import licences from './licences.json';

const ENTRIES = [...licences.fonts, ...licences.packages, ...licences.nativeLibraries];

export function LicencesScreen({onBack}) {
    const [expandedEntries, setExpandedEntries] = useState([]);
    const toggleEntry = useCallback(
        (entry) => setExpandedEntries((entries) => (entries.includes(entry) ? entries.filter((otherEntry) => otherEntry !== entry) : [...entries, entry])),
        [],
    );

    return (
        <Screen testID="licences-screen">
            <StackHeader onBack={onBack} title="Licences" />
            <FlatList
                data={ENTRIES}
                initialNumToRender={14}
                ItemSeparatorComponent={Divider}
                renderItem={({item}) => <LicenceRow entry={item} isExpanded={expandedEntries.includes(item)} onToggle={toggleEntry} />}
            />
        </Screen>
    );
}
