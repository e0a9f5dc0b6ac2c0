export { StartupError } from '@homnay/server';

export { createDatabase, dropDatabase, getDatabaseUrl, replaceDatabaseName } from './database';
export { startDevServer, type DevServer, type DevServerOptions } from './devServer';
export { startInbox } from './inbox';
