import process from 'node:process';

const DEVELOPMENT_API_URL = 'http://localhost:3000';

function getApiUrl(isRelease) {
  const url = process.env.HOMNAY_API_URL?.trim().replace(/\/+$/, '');
  if (!isRelease) return url || DEVELOPMENT_API_URL;
  if (url?.startsWith('https://')) return url;
  throw new Error(
    `A release needs HOMNAY_API_URL to be the server's https:// address, received ${url}`
  );
}

export default function createBabelConfig(api) {
  process.env.HOMNAY_API_URL = getApiUrl(api.env('production'));
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['HOMNAY_API_URL'] }],
      // For zod.
      '@babel/plugin-transform-export-namespace-from',
      // For kysely.
      '@babel/plugin-transform-dynamic-import',
    ],
  };
}
