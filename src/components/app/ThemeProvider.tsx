import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ReducedMotionContext, useReducedMotionSetting } from '../../hooks/useReducedMotion';
import { darkTheme, lightTheme } from '../../theme/themes';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useReducedMotionSetting();

  return (
    <ReducedMotionContext value={isMotionReduced}>
      <PaperProvider theme={isDark ? darkTheme : lightTheme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ReducedMotionContext>
  );
}
