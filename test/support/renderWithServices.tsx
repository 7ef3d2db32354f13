import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Provider } from 'react-redux';
import { KitProvider } from '../../src/components/kit';
import { useLanguage } from '../../src/hooks/useLanguage';
import { ServicesContext } from '../../src/hooks/useServices';
import { flushPromises, type TestApp } from './testApp';

function LocalizedKitProvider({ children }: PropsWithChildren) {
  const { language } = useLanguage();
  return <KitProvider language={language}>{children}</KitProvider>;
}

function createWrapper({ services, store }: TestApp) {
  return function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <LocalizedKitProvider>{children}</LocalizedKitProvider>
        </Provider>
      </ServicesContext>
    );
  };
}

/** Runs `action` inside `act`, then flushes the effects and store updates that it triggers. */
export async function actAndFlush(action: () => unknown = () => {}) {
  await act(async () => {
    await action();
  });
  await act(flushPromises);
}

export function pressControl(
  role: 'button' | 'checkbox' | 'switch' | 'tab',
  name: string | RegExp,
) {
  return actAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/**
 * @example
 * const app = await launchSignedInApp();
 * const sessionId = await app.createDraft(await app.createPatient(), { choices: [MALAR_FILLER] });
 * await renderWithServices(app, <Review sessionId={sessionId} />);
 */
export async function renderWithServices(app: TestApp, element: ReactElement) {
  const view = render(element, { wrapper: createWrapper(app) });
  await actAndFlush();
  return view;
}

export async function renderHookWithServices<Result, Props = undefined>(
  app: TestApp,
  hook: (props: Props) => Result,
  initialProps?: Props,
) {
  const view = renderHook(hook, { wrapper: createWrapper(app), initialProps });
  await actAndFlush();
  return view;
}
