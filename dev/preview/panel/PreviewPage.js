import {useState} from 'react';
import {flushSync} from 'react-dom';
import {ControlPanel} from './ControlPanel.js';
import './page.css';

export function PreviewPage({hasAppFrame}) {
    const [isAppRunning, setIsAppRunning] = useState(true);

    /** Runs `changeStorage` while the app is stopped, so that the app cannot write over the change. */
    async function relaunchApp(changeStorage) {
        flushSync(() => setIsAppRunning(false));
        await changeStorage?.();
        setIsAppRunning(true);
    }

    return (
        <main className="page">
            {hasAppFrame && <div className="phone">{isAppRunning && <iframe allow="autoplay *; fullscreen *" src="/" title="Lanecall" />}</div>}
            <ControlPanel onRelaunch={relaunchApp} />
        </main>
    );
}
