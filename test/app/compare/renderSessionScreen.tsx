import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ProjectionScreen } from '../../../src/screens/ProjectionScreen';
import { SessionReviewScreen } from '../../../src/screens/SessionReviewScreen';
import type { Routes } from '../../../src/types/navigation';
import { actAndFlush, renderWithServices } from '../../support/renderWithServices';
import type { TestApp } from '../../support/testApp';

const Stack = createNativeStackNavigator<Routes>();

function MockZonesScreen() {
  return <Text>Zones screen</Text>;
}

/** Renders the `routeName` screen in a stack, above a mock Zones screen. */
export function renderSessionScreen(
  app: TestApp,
  routeName: 'Projection' | 'SessionReview',
  sessionId: string,
) {
  const routes = ['Zones', routeName].map(name => ({ name, params: { sessionId } }));
  return renderWithServices(
    app,
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Zones" component={MockZonesScreen} />
        <Stack.Screen name="Projection" component={ProjectionScreen} />
        <Stack.Screen name="SessionReview" component={SessionReviewScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

export function pressButton(name: string | RegExp) {
  return actAndFlush(() => fireEvent.press(screen.getByRole('button', { name })));
}
