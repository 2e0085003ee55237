import Constants from 'expo-constants';

export interface BuildSettings {
  serverUrl: string;
  googleWebClientId: string;
}

/** Returns the settings that `app.config.ts` validated and embedded at build time. */
export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings;
}
