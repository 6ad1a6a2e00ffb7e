import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemedStatusBar } from './components/ThemedStatusBar';
import { RuntimeContext } from './context/RuntimeContext';
import { ThemeProvider } from './context/ThemeContext';
import type { Runtime } from './runtime/Runtime';
import { AlertLayer } from './screens/alert/AlertLayer';
import { AppContent } from './screens/app/AppContent';
import { ErrorBoundary } from './screens/app/ErrorBoundary';
import { RenderErrorScreen } from './screens/app/RenderErrorScreen';
import { SafeAreaRoot } from './screens/app/SafeAreaRoot';
import { FONT_ASSETS } from './theme/fontAssets';

/** The entry point starts `runtime`, which keeps running when this tree is unmounted. */
export function App({ runtime }: { runtime: Runtime }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView>
      <SafeAreaRoot>
        <RuntimeContext value={runtime}>
          <I18nextProvider i18n={runtime.i18n}>
            <ThemeProvider areFontsLoaded={areFontsLoaded}>
              <ThemedStatusBar />
              <AlertLayer>
                <ErrorBoundary
                  logger={runtime.logger}
                  renderFallback={(retryRender) => <RenderErrorScreen onRetry={retryRender} />}
                >
                  <AppContent isLoadingFonts={!areFontsLoaded && fontError === null} />
                </ErrorBoundary>
              </AlertLayer>
            </ThemeProvider>
          </I18nextProvider>
        </RuntimeContext>
      </SafeAreaRoot>
    </GestureHandlerRootView>
  );
}
