import closeWithGrace from 'close-with-grace';
import {readDatabaseUrl} from './database/connection.js';
import {createDatabaseRepository} from './database/createDatabaseRepository.js';
import {createFeedApp} from './http/createFeedApp.js';
import {readHttpSettings} from './http/readHttpSettings.js';

const SHUTDOWN_TIMEOUT_MS = 10000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

async function startServer(environment) {
    const {host, port, ...appSettings} = readHttpSettings(environment);
    const repository = createDatabaseRepository(readDatabaseUrl(environment));
    const app = await createFeedApp({...appSettings, repository, logLevel: 'info'});

    closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS, logger: app.log}, async ({err, signal}) => {
        app.log[err ? 'error' : 'info']({err, signal}, 'Shutting down');

        // Node closes only the connections that are idle at this moment, and keeps the others alive after their last response.
        setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);

        await app.close();
        await repository.close();
    });

    await repository.startPolling(app.log);
    await app.listen({host, port});

    if (repository.getActiveRelease() === null && repository.isSynchronized()) {
        app.log.warn('No release is published yet. Run: npm run content -- publish <directory>');
    }
}

try {
    await startServer(process.env);
} catch (error) {
    console.error(error.message);
    process.exit(1);
}
