import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { EntryEditorScreen } from '../screens/EntryEditorScreen';
import { HandOutScreen } from '../screens/HandOutScreen';
import { JobSheetScreen } from '../screens/JobSheetScreen';
import { OrderDetailScreen } from '../screens/OrderDetailScreen';
import { OrderEditorScreen } from '../screens/OrderEditorScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ReminderEditorScreen } from '../screens/ReminderEditorScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ScanScreen } from '../screens/ScanScreen';
import { SendTimesScreen } from '../screens/SendTimesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SignatureScreen } from '../screens/SignatureScreen';
import { TimerReviewScreen } from '../screens/TimerReviewScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import type { RootStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen is presented as a native modal, because that would cover the app's sheets. */
export function RootNavigator({ hasProfile }: { hasProfile: boolean }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        // From iOS 26, any swipe to the right would go back, also the one that closes a swiped row.
        fullScreenGestureEnabled: false,
      }}
    >
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="OrderEditor" component={OrderEditorScreen} />
          <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
          <Stack.Screen name="HandOut" component={HandOutScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen
            name="EntryEditor"
            component={EntryEditorScreen}
            getId={({ params }) => params.entryId}
          />
          <Stack.Screen name="TimerReview" component={TimerReviewScreen} />
          <Stack.Screen name="SendTimes" component={SendTimesScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Signature" component={SignatureScreen} />
          <Stack.Screen name="JobSheet" component={JobSheetScreen} />
          <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}
