import {useState} from 'react';
import {settingsRecord} from '#core/settings/settingsRecord.js';
import {ErrorBoundary} from './components/ErrorBoundary.js';
import {ToastProvider} from './components/overlays/ToastProvider.js';
import {useFeedSynchronization} from './hooks/useFeedSynchronization.js';
import {useRecord} from './hooks/useRecord.js';
import {getToastOffset} from './navigation/getToastOffset.js';
import {RootNavigator} from './navigation/RootNavigator.js';
import {ThemeProvider} from './theme/ThemeProvider.js';

export function AppContent() {
    const settings = useRecord(settingsRecord).value;
    const [stackRouteName, setStackRouteName] = useState('Tabs');

    useFeedSynchronization();

    return (
        <ThemeProvider preference={settings.theme}>
            <ToastProvider bottomOffset={getToastOffset(stackRouteName)}>
                <ErrorBoundary>
                    <RootNavigator onStackRouteChange={setStackRouteName} />
                </ErrorBoundary>
            </ToastProvider>
        </ThemeProvider>
    );
}
