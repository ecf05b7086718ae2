function getHealthStatus(hasRelease, isSynchronized) {
    if (hasRelease) {
        return isSynchronized ? 'ok' : 'degraded';
    }

    return isSynchronized ? 'empty' : 'unavailable';
}

/** A degraded replica answers 200, so that a database outage does not remove every replica from the load balancer. */
export function addHealthRoute(app, repository) {
    app.get('/health', {config: {rateLimit: false}}, (request, reply) => {
        const release = repository.getActiveRelease();
        const status = getHealthStatus(release !== null, repository.isSynchronized());

        reply.header('cache-control', 'no-store');
        reply.code(status === 'unavailable' ? 503 : 200).send({status, releaseId: release?.id ?? null});
    });
}
