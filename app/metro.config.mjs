import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);

// obscenity's ES module relies on Node's way of importing CommonJS, so Metro must take the latter.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'obscenity' ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

export default config;
