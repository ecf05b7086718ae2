import {useState} from 'react';
import {settingsRecord} from '#core/settings/settingsRecord.js';
import {ErrorBoundary} from './components/ErrorBoundary.js';
import {ToastProvider} from './components/overlays/ToastProvider.js';
import {useFeedSynchronization} from './hooks/useFeedSynchronization.js';
import {useRecord} from './hooks/useRecord.js';
import {INITIAL_ROUTE, RootNavigator} from './navigation/RootNavigator.js';
import {ThemeProvider} from './theme/ThemeProvider.js';

export function AppContent() {
    const settings = useRecord(settingsRecord).value;
    const [toastOffset, setToastOffset] = useState(INITIAL_ROUTE.toastOffset);

    useFeedSynchronization();

    return (
        <ThemeProvider preference={settings.theme}>
            <ToastProvider bottomOffset={toastOffset}>
                <ErrorBoundary>
                    <RootNavigator onToastOffsetChange={setToastOffset} />
                </ErrorBoundary>
            </ToastProvider>
        </ThemeProvider>
    );
}
