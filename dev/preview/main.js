// The browser entry point. A phone-sized window shows the app. A wide one shows the app in a frame beside the panel, and `?panel` the panel alone.
import {createRoot} from 'react-dom/client';
import iconUrl from '../../assets/icon.svg';
import * as previewControls from './previewControls.js';

const wideWindowQuery = matchMedia('(min-width: 800px)');
const root = createRoot(document.getElementById('root'));

async function loadRootElement() {
    const isPanelOnly = new URLSearchParams(location.search).has('panel');

    if (isPanelOnly || wideWindowQuery.matches) {
        const {PreviewPage} = await import('./panel/PreviewPage.js');

        return <PreviewPage hasAppFrame={!isPanelOnly} />;
    }

    const {PreviewApp} = await import('./PreviewApp.js');

    return <PreviewApp />;
}

async function renderRoot() {
    root.render(await loadRootElement());
}

// index.html cannot link to a file outside the preview's directory.
document.querySelector('link[rel=icon]').href = iconUrl;

// Browser tests and the browser console call the same functions as the panel.
window.previewControls = previewControls;

wideWindowQuery.addEventListener('change', renderRoot);
renderRoot();
