import {readHttpSettings} from '../readHttpSettings.js';

test('uses the defaults for missing and empty variables', () => {
    expect(readHttpSettings({PORT: '', TRUST_PROXY: ' '})).toEqual({host: '127.0.0.1', port: 4000, rateLimitPerMinute: 60000, trustedProxies: undefined});
});

test('reads a list of trusted proxies', () => {
    expect(readHttpSettings({TRUST_PROXY: '192.0.2.0/24, 2001:db8::1'}).trustedProxies).toEqual(['192.0.2.0/24', '2001:db8::1']);
});

test.each([
    ['PORT', '80a'],
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '1'],
])('rejects %s=%s and names the variable', (name, value) => {
    expect(() => readHttpSettings({[name]: value})).toThrow(new RegExp(`^${name} must be .*, received "${value}"$`));
});
