import {SegmentedControl} from '#app/components/controls/SegmentedControl.js';
import {Section} from '#app/components/layout/Section.js';
import {useRecord, useRecordUpdater} from '#app/hooks/useRecord.js';
import {settingsRecord} from '#core/settings/settingsRecord.js';

const THEME_OPTIONS = [
    {value: 'dark', label: 'Dark'},
    {value: 'light', label: 'Light'},
    {value: 'system', label: 'System'},
];

export function ThemeSection() {
    const settings = useRecord(settingsRecord).value;
    const updateSettings = useRecordUpdater(settingsRecord);

    return (
        <Section label="Theme">
            <SegmentedControl label="Theme" onChange={(theme) => updateSettings({theme})} options={THEME_OPTIONS} value={settings.theme} />
        </Section>
    );
}
