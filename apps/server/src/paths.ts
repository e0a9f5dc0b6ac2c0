import { fileURLToPath } from 'node:url';

// src/ and dist/ are siblings, so this resolves from the source and from the bundle.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../prisma/migrations', import.meta.url));
