import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '..');
export const GENERATED_DIRECTORY = path.join(PROJECT_DIRECTORY, '.generated');
