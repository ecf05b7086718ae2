import {App} from '#app/App.js';
import {createPreviewServices} from './services/createPreviewServices.js';

const services = createPreviewServices({feedUrl: import.meta.env.FEED_URL});

export function PreviewApp() {
    return <App services={services} />;
}
