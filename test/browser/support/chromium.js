import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns Playwright's launch options for the Chromium at CHROMIUM_PATH or on PATH. Exits the process when there is none. */
export function getChromiumLaunchOptions() {
    const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
    const executablePath = candidates.map((candidate) => which.sync(candidate, {nothrow: true})).find(Boolean);

    if (!executablePath) {
        console.error('Chromium was not found: install it on PATH, or set CHROMIUM_PATH to its executable.');
        process.exit(1);
    }

    return {executablePath, args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic', '--disable-gpu']};
}
