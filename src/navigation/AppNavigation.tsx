import { NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';
import { FeedbackProvider } from '../components/app/FeedbackProvider';
import { useAppSelector } from '../hooks/useAppStore';
import { selectHasProfile } from '../store/selectors';
import { type AppTheme, toNavigationTheme } from '../theme/themes';
import { IncomingFileHandler } from './IncomingFileHandler';
import { NotificationHandler } from './NotificationHandler';
import { RootNavigator } from './RootNavigator';

export function AppNavigation() {
  const theme = useTheme<AppTheme>();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const hasProfile = useAppSelector(selectHasProfile);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <FeedbackProvider>
        <RootNavigator hasProfile={hasProfile} />
        {isReady && hasProfile && (
          <>
            <IncomingFileHandler />
            <NotificationHandler />
          </>
        )}
      </FeedbackProvider>
    </NavigationContainer>
  );
}
