import { connectAuthEmulator } from 'firebase/auth';

const PROJECT_ID = 'demo-estruendo';

// The browser tests run their own emulators on other ports.
const PORTS = globalThis.estruendoDevPorts ?? { functions: 5001, auth: 9099 };

export const buildEmulatorConfig = (host) => ({
  apiUrl: `http://${host}:${PORTS.functions}/${PROJECT_ID}/europe-west1/api`,
  firebase: { apiKey: 'demo-api-key', projectId: PROJECT_ID },
});

export const connectToAuthEmulator = (firebaseAuth, host) => {
  connectAuthEmulator(firebaseAuth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  return firebaseAuth;
};
