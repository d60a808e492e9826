import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import ShareCardProvider from './components/sharing/ShareCardProvider';
import ToastHost from './components/ui/ToastHost';
import TouchBlocker from './components/ui/TouchBlocker';
import { ServicesContext } from './hooks/useServices';
import RootNavigator from './navigation/RootNavigator';
import RecoveryScreen from './screens/RecoveryScreen';
import { FONT_FILES } from './theme/fonts';
import ThemeProvider from './theme/ThemeProvider';

const App = ({ services }) => {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    services.restore().then(() => {
      // A launch refreshes what it shows. A background task also restores, and must not.
      services.queryClient.invalidateQueries();
      setIsRestored(true);
    });
  }, [services]);

  useEffect(() => {
    if (isReady) {
      services.adapters.device.hideSplashScreen();
    }
  }, [isReady, services]);

  if (!isReady) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={services.store}>
            <QueryClientProvider client={services.queryClient}>
              <ThemeProvider>
                <ErrorBoundary FallbackComponent={RecoveryScreen}>
                  <ShareCardProvider>
                    <TouchBlocker>
                      <RootNavigator />
                    </TouchBlocker>
                  </ShareCardProvider>
                  <ToastHost />
                </ErrorBoundary>
              </ThemeProvider>
            </QueryClientProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
