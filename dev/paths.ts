import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output');
