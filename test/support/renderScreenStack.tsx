import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { Routes } from '../../src/types/navigation';
import { renderWithServices } from './renderWithServices';
import type { TestApp } from './testApp';

export const Stack = createNativeStackNavigator<Routes>();

export function EmptyScreen() {
  return null;
}

/** Renders the `Stack.Screen` elements in `screens` with `routes` open. Returns the navigation ref. */
export async function renderScreenStack(
  app: TestApp,
  routes: { name: string; params?: object }[],
  screens: ReactElement,
) {
  const navigation = createNavigationContainerRef<Routes>();
  await renderWithServices(
    app,
    <NavigationContainer ref={navigation} initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>{screens}</Stack.Navigator>
    </NavigationContainer>,
  );
  return navigation;
}
