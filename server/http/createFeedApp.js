import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, {LogController} from 'fastify';
import helmet from 'helmet';
import {handleError} from './handleError.js';
import {addHealthRoute} from './healthRoute.js';
import {HttpError} from './HttpError.js';
import {addMediaRoute} from './mediaRoute.js';
import {addResourceRoutes} from './resourceRoutes.js';

const REQUEST_TIMEOUT_MS = 30000;

// The default serializers write the client's address and every property of an error, which can include connection settings.
const LOG_SERIALIZERS = {
    req: (request) => ({method: request.method, url: request.url}),
    err: (error) => ({type: error.name, code: error.code, message: error.message, stack: error.stack}),
};

// @fastify/helmet would build this middleware again for every request.
const setSecurityHeaders = helmet({
    contentSecurityPolicy: {useDefaults: false, directives: {defaultSrc: ["'none'"]}},
    crossOriginResourcePolicy: {policy: 'cross-origin'},
    // These apply only to HTML documents and browser plugins, and would enlarge every 304.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
});

const CORS_OPTIONS = {origin: '*', methods: 'GET, HEAD', allowedHeaders: 'If-None-Match, Range', exposedHeaders: 'ETag', maxAge: 86400};

// A shared cache would replay one client's counters to other clients.
const OMITTED_RATE_LIMIT_HEADERS = {'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false};

/**
 * Creates the read-only feed API. The caller starts and closes it.
 *
 * @param {object} options
 * @param {import('./feedRepository.js').FeedRepository} options.repository
 * @param {number} options.rateLimitPerMinute Requests per client address.
 * @param {string[]} [options.trustedProxies] The addresses and CIDR ranges whose X-Forwarded-For header is used.
 * @param {string} [options.logLevel]
 */
export async function createFeedApp({repository, rateLimitPerMinute, trustedProxies, logLevel = 'silent'}) {
    const app = Fastify({
        logger: {level: logLevel, serializers: LOG_SERIALIZERS},
        logController: new LogController({disableRequestLogging: true}),
        childLoggerFactory: (logger) => logger,
        frameworkErrors: handleError,
        requestTimeout: REQUEST_TIMEOUT_MS,
        return503OnClosing: false,
        trustProxy: trustedProxies,
    });

    app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, done));
    await app.register(cors, CORS_OPTIONS);
    await app.register(rateLimit, {max: rateLimitPerMinute, timeWindow: '1 minute', addHeadersOnExceeding: OMITTED_RATE_LIMIT_HEADERS});

    app.setErrorHandler(handleError);
    app.setNotFoundHandler({preHandler: app.rateLimit()}, () => {
        throw new HttpError(404, 'No route matches this method and path');
    });

    addResourceRoutes(app, repository);
    addMediaRoute(app, repository);
    addHealthRoute(app, repository);

    return app;
}
