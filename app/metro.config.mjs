import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);

// obscenity's ES module relies on Node's way of importing CommonJS, so Metro must take the latter.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name === 'obscenity' ? { ...context, isESMImport: false } : context,
    name,
    platform,
  );

// Modules then run when first used, and not all before the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

export default config;
