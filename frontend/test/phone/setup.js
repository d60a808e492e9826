import './nativeModules';

Object.assign(process.env, {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-test',
});

// Before the app's modules load, so that a message at import also fails a test.
jest.spyOn(console, 'error');
jest.spyOn(console, 'warn');

// axios looks for this global at import. installFakeNetwork replaces it.
globalThis.XMLHttpRequest = class {};
