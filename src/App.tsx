import {useState} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {CrashBoundary} from './components/CrashBoundary';
import {AppFrame} from './components/overlays/AppFrame';
import {LocaleProvider} from './context/localeContext';
import {LookProvider} from './context/lookContext';
import {ServicesContext} from './context/servicesContext';
import {resultsForgotten} from './features/lastKnown/lastKnownSlice';
import {RootNavigator} from './navigations/root';
import type {AppServices} from './services/appServices';
import {createAppStore} from './store';

export function App({services}: {services: AppServices}) {
  const [{store, persistor}] = useState(() => createAppStore(services));
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <PersistGate persistor={persistor}>
                <LookProvider>
                  <LocaleProvider>
                    {/* A damaged stored result must not crash the app twice. */}
                    <CrashBoundary
                      onRestart={() => store.dispatch(resultsForgotten())}>
                      <AppFrame>
                        <RootNavigator />
                      </AppFrame>
                    </CrashBoundary>
                  </LocaleProvider>
                </LookProvider>
              </PersistGate>
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
