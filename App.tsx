import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { LocaleProvider } from './src/components/app/LocaleProvider';
import { StartupGate } from './src/components/app/StartupGate';
import { ThemeProvider } from './src/components/app/ThemeProvider';
import { ServicesContext } from './src/hooks/useServices';
import { AppNavigation } from './src/navigation/AppNavigation';
import type { Services } from './src/services/Services';
import type { AppStore } from './src/store/storeTypes';

interface AppProps {
  store: AppStore;
  services: Services;
}

export function App({ store, services }: AppProps) {
  return (
    <StoreProvider store={store}>
      <ServicesContext value={services}>
        <LocaleProvider>
          <ThemeProvider>
            <ErrorBoundary logger={services.logger}>
              <StartupGate>
                <AppNavigation />
              </StartupGate>
            </ErrorBoundary>
          </ThemeProvider>
        </LocaleProvider>
      </ServicesContext>
    </StoreProvider>
  );
}
