export { StartupError } from '@homnay/server';

export { createDatabase, dropDatabase, getDatabaseUrl, replaceDatabaseName } from './database';
export { startDevServer, type DevServerOptions } from './devServer';
