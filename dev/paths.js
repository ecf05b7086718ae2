import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const GENERATED_DIRECTORY = path.join(PROJECT_DIRECTORY, '.generated');
export const GENERATED_SAMPLE_DIRECTORY = path.join(GENERATED_DIRECTORY, 'sample');
