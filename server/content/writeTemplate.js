import {cp, mkdir, readdir} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';

const TEMPLATE_DIRECTORY = fileURLToPath(new URL('template', import.meta.url));

/** Copies the example content into `directory`. Returns false, and writes nothing, when it holds anything but hidden files. */
export async function writeTemplate(directory) {
    await mkdir(directory, {recursive: true});

    if ((await readdir(directory)).some((name) => !name.startsWith('.'))) {
        return false;
    }

    await cp(TEMPLATE_DIRECTORY, directory, {recursive: true, force: false, errorOnExist: true});

    return true;
}
