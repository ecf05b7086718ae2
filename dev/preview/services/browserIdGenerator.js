import {systemRandomSource} from '#infra/systemServices.js';

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/**
 * `crypto.randomUUID` needs a secure context, which the preview on a LAN address is not.
 *
 * @type {import('#core/ports.js').IdGenerator}
 */
export const browserIdGenerator = {generateId: () => UUID_TEMPLATE.replaceAll('x', () => systemRandomSource.getInteger(16).toString(16))};
