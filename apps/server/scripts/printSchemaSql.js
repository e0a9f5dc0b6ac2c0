// Prints the SQL that creates schema.prisma, which the migrations must add up to.
// Usage: node --experimental-wasm-modules printSchemaSql.js <databaseUrl>
import { readFile } from 'node:fs/promises';
import process from 'node:process';
import { URL } from 'node:url';

import { PrismaPg } from '@prisma/adapter-pg';
import { bindMigrationAwareSqlAdapterFactory } from '@prisma/driver-adapter-utils';
import { SchemaEngine } from '@prisma/schema-engine-wasm';

const path = 'schema.prisma';
const content = await readFile(new URL(`../prisma/${path}`, import.meta.url), 'utf8');
const adapter = bindMigrationAwareSqlAdapterFactory(
  new PrismaPg({ connectionString: process.argv[2] })
);

const engine = await SchemaEngine.new({ datamodels: [[path, content]] }, () => {}, adapter);
const { stdout } = await engine.diff({
  from: { tag: 'empty' },
  to: { tag: 'schemaDatamodel', files: [{ path, content }] },
  script: true,
  exitCode: null,
  filters: { externalTables: [], externalEnums: [] },
});
// The engine offers no way to close its connection.
process.stdout.write(stdout, () => process.exit());
