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

function getIconModule(importName) {
  const iconName = importName.replace(/(?<!^)[A-Z]|(?<=[a-z]{2})\d/g, '-$&').toLowerCase();
  return `lucide-react-native/icons/${iconName.replace(/-icon$/, '')}`;
}

export default function createBabelConfig(api) {
  process.env.HOMNAY_API_URL = getApiUrl(api.env('production'));
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['HOMNAY_API_URL'] }],
      // Metro does no tree shaking, so the package's index would load every icon at startup.
      ['transform-imports', { 'lucide-react-native': { transform: getIconModule } }],
      // For zod.
      '@babel/plugin-transform-export-namespace-from',
      // For kysely.
      '@babel/plugin-transform-dynamic-import',
    ],
  };
}
