import { ProjectionScreen } from '../../../src/screens/ProjectionScreen';
import { SessionReviewScreen } from '../../../src/screens/SessionReviewScreen';
import { EmptyScreen, renderScreenStack, Stack } from '../../support/renderScreenStack';
import type { TestApp } from '../../support/testApp';

/** Renders the `routeName` screen in a stack, above an empty Zones screen. */
export function renderSessionScreen(
  app: TestApp,
  routeName: 'Projection' | 'SessionReview',
  sessionId: string,
) {
  const routes = ['Zones', routeName].map(name => ({ name, params: { sessionId } }));
  return renderScreenStack(
    app,
    routes,
    <>
      <Stack.Screen name="Zones" component={EmptyScreen} />
      <Stack.Screen name="Projection" component={ProjectionScreen} />
      <Stack.Screen name="SessionReview" component={SessionReviewScreen} />
    </>,
  );
}
