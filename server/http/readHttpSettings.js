import {isIP} from 'node:net';

const MAX_PORT = 65535;
const DEFAULT_RATE_LIMIT_PER_MINUTE = 60000;
const MAX_RATE_LIMIT_PER_MINUTE = 1000000000;

function readInteger(environment, name, {defaultValue, min, max}) {
    const text = environment[name]?.trim() || String(defaultValue);

    if (!/^\d+$/.test(text) || Number(text) < min || Number(text) > max) {
        throw new Error(`${name} must be an integer from ${min} to ${max}, received "${text}"`);
    }

    return Number(text);
}

export function readPort(environment, name, defaultValue) {
    return readInteger(environment, name, {defaultValue, min: 0, max: MAX_PORT});
}

function readTrustedProxies(environment) {
    const text = environment.TRUST_PROXY?.trim();

    if (!text) {
        return undefined;
    }

    const proxies = text.split(',').map((proxy) => proxy.trim());

    if (!proxies.every((proxy) => isIP(proxy.replace(/\/\d+$/, '')))) {
        throw new Error(`TRUST_PROXY must be a comma-separated list of IP addresses or CIDR ranges, received "${text}"`);
    }

    return proxies;
}

/** Returns the HTTP settings in `environment`. An empty variable has its default. Throws an error that names an invalid variable. */
export function readHttpSettings(environment) {
    return {
        host: environment.HOST?.trim() || '127.0.0.1',
        port: readPort(environment, 'PORT', 4000),
        rateLimitPerMinute: readInteger(environment, 'RATE_LIMIT_PER_MINUTE', {
            defaultValue: DEFAULT_RATE_LIMIT_PER_MINUTE,
            min: 1,
            max: MAX_RATE_LIMIT_PER_MINUTE,
        }),
        trustedProxies: readTrustedProxies(environment),
    };
}
