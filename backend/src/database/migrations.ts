import { InitialSchema1799390251022 } from './migrations/1799390251022-InitialSchema.js';

/** Every migration, oldest first. */
export const MIGRATIONS = [InitialSchema1799390251022];
