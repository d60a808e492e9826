import { registerRootComponent } from 'expo';
import App from './App';
import { createServices } from './services';

/** Starts the app with an entry point's `config` and `adapters`. Call it at module scope. */
export const registerApp = ({ config, adapters }) => {
  adapters.device.keepSplashScreen();
  const services = createServices({ config, adapters });
  adapters.pushGateway.onReceive(services.notifications.runBackgroundTask);
  const Root = () => <App services={services} />;
  registerRootComponent(Root);
  return services;
};
