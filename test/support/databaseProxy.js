import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** Starts a TCP proxy to a database from createTestDatabase, so that a test can interrupt the network without stopping PostgreSQL. */
export async function startDatabaseProxy(database) {
    const {host, port} = database.client;
    const upstreamAddress = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port};
    const sockets = new Set();
    let mode = 'forward';

    function forwardData(source, destination) {
        sockets.add(source);
        source.on('data', (bytes) => mode === 'forward' && destination.write(bytes));
        source.on('error', () => destination.destroy());
        source.on('close', () => destination.destroy());
    }

    const server = createServer((clientSocket) => {
        if (mode === 'disconnect') {
            clientSocket.destroy();
            return;
        }

        const upstreamSocket = connect(upstreamAddress);
        forwardData(clientSocket, upstreamSocket);
        forwardData(upstreamSocket, clientSocket);
    });

    /** @param {'forward' | 'disconnect' | 'dropPackets'} nextMode */
    function setMode(nextMode) {
        mode = nextMode;

        if (mode === 'disconnect') {
            sockets.forEach((socket) => socket.destroy());
        }
    }

    await once(server.listen(0, '127.0.0.1'), 'listening');

    const url = new URL(database.url);
    url.searchParams.set('host', '127.0.0.1');
    url.searchParams.set('port', server.address().port);

    return {
        url: url.href,
        port: server.address().port,
        setMode,
        async close() {
            setMode('disconnect');
            await once(server.close(), 'close');
        },
    };
}
