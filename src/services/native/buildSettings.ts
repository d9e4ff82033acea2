import Constants from 'expo-constants';

export interface GoogleClientIds {
  /** The audience of the ID tokens. */
  webClientId: string;
  iosClientId: string;
}

/** The `extra` object of app.config.ts. */
export interface BuildSettings {
  apiUrl: string;
  googleClientIds?: GoogleClientIds;
}

export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra as BuildSettings;
}
