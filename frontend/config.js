import { Platform } from 'react-native';

const requireSetting = (name, value) => {
  if (!value) {
    throw new Error(`The setting ${name} is missing; see docs/deployment.md`);
  }
  return value;
};

// Expo inlines a setting only where the code spells out `process.env.NAME`.
export const readConfig = () => ({
  apiUrl: requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
  firebase: {
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
  },
  googleClientId: Platform.select({
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
});
