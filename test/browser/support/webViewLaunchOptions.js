import {getChromiumLaunchOptions} from './chromium.js';

/** Keeps the web view's sandboxed frame in the page's process. In a process of its own, its first request can start before `page.route` applies. */
export function getWebViewLaunchOptions() {
    const launchOptions = getChromiumLaunchOptions();

    return {...launchOptions, args: [...launchOptions.args, '--disable-site-isolation-trials']};
}
