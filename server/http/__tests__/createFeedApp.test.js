import {createTestFeedApp} from '../../../test/support/feedApp.js';
import {createNewsRelease} from '../../../test/support/releases.js';

const PROXY_ADDRESS = '192.0.2.1';
const release = createNewsRelease('Patch notes');

test('answers a malformed URL in the same format as other errors', async () => {
    const app = await createTestFeedApp(release);
    const response = await app.inject('/media/%zz');

    expect(response).toMatchObject({statusCode: 400, headers: {'cache-control': 'no-store'}});
    expect(response.json()).toEqual({message: expect.any(String)});
});

describe('cross-origin access', () => {
    const origin = 'https://preview.example';

    test('allows If-None-Match in a preflight request', async () => {
        const app = await createTestFeedApp(release);
        const response = await app.inject({method: 'OPTIONS', url: '/news', headers: {origin, 'access-control-request-method': 'GET'}});

        expect(response.headers['access-control-allow-headers']).toContain('If-None-Match');
    });

    test('lets any origin read a response and its ETag', async () => {
        const app = await createTestFeedApp(release);
        const response = await app.inject({url: '/news', headers: {origin}});

        expect(response.headers).toMatchObject({
            'access-control-allow-origin': '*',
            'access-control-expose-headers': 'ETag',
            'cross-origin-resource-policy': 'cross-origin',
        });
    });
});

describe('rate limit', () => {
    function sendThroughProxy(app, clientAddress) {
        return app.inject({url: '/news', remoteAddress: PROXY_ADDRESS, headers: {'x-forwarded-for': clientAddress}});
    }

    test.each(['/news', '/unknown'])('answers %s with 429 and Retry-After past the limit', async (url) => {
        const app = await createTestFeedApp(release, {rateLimitPerMinute: 1});
        await app.inject(url);

        expect(await app.inject(url)).toMatchObject({statusCode: 429, headers: {'retry-after': expect.any(String), 'cache-control': 'no-store'}});
    });

    test('does not apply to /health', async () => {
        const app = await createTestFeedApp(release, {rateLimitPerMinute: 1});
        await app.inject('/health');

        expect(await app.inject('/health')).toMatchObject({statusCode: 200});
    });

    test('counts the clients of a trusted proxy separately', async () => {
        const app = await createTestFeedApp(release, {rateLimitPerMinute: 1, trustedProxies: [PROXY_ADDRESS]});
        await sendThroughProxy(app, '198.51.100.1');

        expect(await sendThroughProxy(app, '198.51.100.2')).toMatchObject({statusCode: 200});
    });

    test('ignores X-Forwarded-For by default', async () => {
        const app = await createTestFeedApp(release, {rateLimitPerMinute: 1});
        await sendThroughProxy(app, '198.51.100.1');

        expect(await sendThroughProxy(app, '198.51.100.2')).toMatchObject({statusCode: 429});
    });
});

describe('/health', () => {
    test.each([
        {status: 'ok', statusCode: 200, releaseId: 3, isSynchronized: true},
        {status: 'degraded', statusCode: 200, releaseId: 3, isSynchronized: false},
        {status: 'empty', statusCode: 200, releaseId: null, isSynchronized: true},
        {status: 'unavailable', statusCode: 503, releaseId: null, isSynchronized: false},
    ])('reports $status with $statusCode', async ({status, statusCode, releaseId, isSynchronized}) => {
        const repository = {getActiveRelease: () => (releaseId === null ? null : {id: releaseId}), isSynchronized: () => isSynchronized};
        const app = await createTestFeedApp(null, {repository});
        const response = await app.inject('/health');

        expect(response.statusCode).toBe(statusCode);
        expect(response.json()).toEqual({status, releaseId});
    });
});
