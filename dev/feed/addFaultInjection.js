import {setTimeout as sleep} from 'node:timers/promises';
import {gunzipSync} from 'node:zlib';
import {HttpError} from '../../server/http/HttpError.js';
import {FEED_PATHS, parseFeedKey} from '../../server/http/parseFeedKey.js';
import {getActiveResource, getEmptyResource, sendResource} from '../../server/http/resourceRoutes.js';
import {FAULT_MODES} from './faultModes.js';

export const FAULT_DELAY_MS = 3000;

const LOGIN_PAGE_HTML = '<!doctype html><title>Wi-Fi login</title><h1>Sign in to use this network</h1>';
const CONTROL_ROUTE_OPTIONS = {config: {cors: {methods: 'GET, PUT', allowedHeaders: 'Content-Type'}}};

/** The preHandler hook of each fault mode. A hook that does not return `reply` lets the real route answer. */
function createFaultHooks(repository) {
    const getFeedKey = (request) => parseFeedKey(request.routeOptions.url, request.query);

    return {
        none: () => {},
        notModified: (request, reply) => reply.code(304).send(),
        delay: () => sleep(FAULT_DELAY_MS),
        timeout: (request, reply) => reply.hijack(),
        serverError: () => Promise.reject(new HttpError(500, 'Fault mode serverError is active')),
        notFound: () => Promise.reject(new HttpError(404, 'Fault mode notFound is active')),
        empty: (request, reply) => {
            sendResource(request, reply, getEmptyResource(getFeedKey(request)));

            return reply;
        },
        truncated: (request, reply) => {
            const body = gunzipSync(getActiveResource(repository, getFeedKey(request)).gzipBody);

            return reply.type('application/json').send(body.subarray(0, Math.floor(body.length / 2)));
        },
        loginPage: (request, reply) => reply.type('text/html').send(LOGIN_PAGE_HTML),
    };
}

/** Adds GET and PUT /dev/fault to `app`, and applies the selected fault mode to the JSON calls. */
export function addFaultInjection(app, repository) {
    const faultHooks = createFaultHooks(repository);
    let mode = 'none';

    app.addHook('preHandler', async (request, reply) => {
        if (FEED_PATHS.includes(request.routeOptions.url)) {
            return faultHooks[mode](request, reply);
        }
    });

    // OPTIONS is listed so that the preflight request uses this route's CORS settings.
    app.route({...CONTROL_ROUTE_OPTIONS, method: ['GET', 'OPTIONS'], url: '/dev/fault', handler: () => ({mode})});

    app.put('/dev/fault', CONTROL_ROUTE_OPTIONS, (request) => {
        const requestedMode = request.body?.mode;

        if (!FAULT_MODES.includes(requestedMode)) {
            throw new HttpError(400, `mode must be one of ${FAULT_MODES.join(', ')}, received ${JSON.stringify(requestedMode)}`);
        }

        mode = requestedMode;

        return {mode};
    });
}
