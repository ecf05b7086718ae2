import {Screen} from '#app/components/layout/Screen.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {StackHeader} from '#app/components/layout/StackHeader.js';
import {BackupSection} from './BackupSection.js';
import {OfflineSection} from './OfflineSection.js';
import {RecordProblemsSection} from './RecordProblemsSection.js';
import {ThemeSection} from './ThemeSection.js';

export function SettingsScreen({onBack}) {
    return (
        <Screen testID="settings-screen">
            <StackHeader onBack={onBack} title="Settings" />
            <ScrollContent>
                <RecordProblemsSection />
                <ThemeSection />
                <BackupSection />
                <OfflineSection />
            </ScrollContent>
        </Screen>
    );
}
