import type { ConfigContext, ExpoConfig } from "expo/config";

function setting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`The setting ${name} is missing.`);
  return value;
}

/** Adds what comes from the environment to what `app.json` holds. */
export default function configure({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  const maps = {
    androidGoogleMapsApiKey: setting("GOOGLE_MAPS_ANDROID_KEY"),
    iosGoogleMapsApiKey: setting("GOOGLE_MAPS_IOS_KEY"),
  };
  const firebase = {
    apiKey: setting("FIREBASE_API_KEY"),
    projectId: setting("FIREBASE_PROJECT_ID"),
  };
  return {
    ...config,
    plugins: [...(config.plugins ?? []), ["react-native-maps", maps]],
    extra: { firebase, privacyPolicyUrl: process.env.PRIVACY_POLICY_URL },
  };
}
