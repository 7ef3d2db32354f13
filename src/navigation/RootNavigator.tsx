import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Screen, Spinner } from '../components/kit';
import { colors } from '../config/theme';
import { useAccount } from '../hooks/useAccount';
import { AccountScreen } from '../screens/AccountScreen';
import { CaptureScreen } from '../screens/CaptureScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { PasswordResetScreen } from '../screens/PasswordResetScreen';
import { PatientDetailScreen } from '../screens/PatientDetailScreen';
import { PatientFormScreen } from '../screens/PatientFormScreen';
import { PatientsScreen } from '../screens/PatientsScreen';
import { PrivacyTermsScreen } from '../screens/PrivacyTermsScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProjectionScreen } from '../screens/ProjectionScreen';
import { RegisterScreen } from '../screens/RegisterScreen';
import { SessionReviewScreen } from '../screens/SessionReviewScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { ZonesScreen } from '../screens/ZonesScreen';
import type { Routes } from '../types/navigation';

const Stack = createNativeStackNavigator<Routes>();

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground, primary: colors.accent },
};

export function RootNavigator(): ReactElement {
  const { status, signedOutBecause } = useAccount();
  if (status === 'starting') {
    return (
      <Screen>
        <Spinner />
      </Screen>
    );
  }

  const signedOutRouteName = signedOutBecause ? 'SignIn' : 'Welcome';
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        initialRouteName={status === 'signedIn' ? 'Patients' : signedOutRouteName}
        // The full-screen back gesture of iOS 26 would intercept the photo screens' pan gestures.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        {status === 'signedIn' ? (
          <>
            <Stack.Screen name="Patients" component={PatientsScreen} />
            <Stack.Screen name="PatientForm" component={PatientFormScreen} />
            <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
            <Stack.Screen
              name="Capture"
              component={CaptureScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
            <Stack.Screen name="Zones" component={ZonesScreen} />
            <Stack.Screen name="Projection" component={ProjectionScreen} />
            <Stack.Screen name="SessionReview" component={SessionReviewScreen} />
            <Stack.Screen
              name="Account"
              component={AccountScreen}
              options={{ animation: 'none' }}
            />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Register" component={RegisterScreen} />
            <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
          </>
        )}
        <Stack.Screen name="PrivacyTerms" component={PrivacyTermsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
