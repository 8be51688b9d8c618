// react-native-web, plus the few exports that native libraries expect to find.
export * from 'react-native-web';

export const TurboModuleRegistry = { get: () => null, getEnforcing: () => null };
