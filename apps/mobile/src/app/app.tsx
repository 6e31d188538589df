import { type ReactElement, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { type Fault, faultOf } from '../state/fault.ts';
import { ServicesContext } from '../state/services.ts';
import { Stack } from '../ui/stack.tsx';
import { Failed } from '../ui/states.tsx';
import { ThemeContext, themes } from '../ui/theme.ts';
import { EVERY_TOUCH } from '../ui/touch-region.tsx';
import { boot, type RunningApp } from './boot.ts';
import { Shell } from './shell.tsx';

// Android can drop the screen and make a new one while the app runs on. Both must share one engine.
let running: Promise<RunningApp> | undefined;

export function AppView({ app }: { app: RunningApp }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={app.store}>
          <ServicesContext value={app}>
            <Stack grow {...EVERY_TOUCH}>
              <Shell session={app.session} />
            </Stack>
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App(): ReactElement {
  const theme = themes[useColorScheme() === 'light' ? 'light' : 'dark'];
  const [app, setApp] = useState<RunningApp>();
  const [fault, setFault] = useState<Fault>();

  useEffect(() => {
    if (fault) return;
    running ??= boot();
    running.then(setApp, (error: unknown) => {
      running = undefined;
      setFault(faultOf(error));
    });
  }, [fault]);

  if (app) return <AppView app={app} />;
  return (
    <ThemeContext value={theme}>
      <Stack grow style={{ backgroundColor: theme.colors.ground }}>
        {fault && <Failed title="Greenbook could not start" fault={fault} onRetry={() => setFault(undefined)} />}
      </Stack>
    </ThemeContext>
  );
}
