/** Records the console errors, uncaught exceptions and requests outside `allowedOrigins` of every page in `context`. */
export async function startErrorMonitor(context, allowedOrigins) {
    const errors = [];
    const allowedPatterns = [];

    function isForeignUrl(url) {
        return url.protocol.startsWith('http') && !allowedOrigins.includes(url.origin);
    }

    context.on('console', (message) => {
        if (message.type() === 'error') {
            errors.push(`Console error: ${message.text()} (${message.location().url})`);
        }
    });

    context.on('weberror', (webError) => errors.push(`Page error: ${webError.error().stack || webError.error().message}`));

    // The request is aborted, so it never leaves the machine.
    await context.route(isForeignUrl, (route) => {
        errors.push(`Request to another host: ${route.request().url()}`);

        return route.abort('aborted');
    });

    return {
        allowErrors: (pattern) => allowedPatterns.push(pattern),
        listUnexpectedErrors: () => errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error))),
    };
}
