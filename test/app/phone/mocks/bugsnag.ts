export const BUGSNAG_KEY = '0'.repeat(32);

/** Mirrors BugsnagReactNative.mm. Records each payload instead of sending it. */
export function createBugsnagMock() {
  const mock = {
    isStarted: false,
    events: [] as object[],
    breadcrumbs: [] as object[],
    nativeModule: {
      configure() {
        if (!mock.isStarted) throw new Error('Failed to initialise the Bugsnag Cocoa client');
        // `enabledBreadcrumbTypes` is left at its default, so only the JavaScript filter applies.
        return { apiKey: BUGSNAG_KEY, releaseStage: 'production', autoTrackSessions: false };
      },
      leaveBreadcrumb: (breadcrumb: object) => mock.breadcrumbs.push(breadcrumb),
      getPayloadInfo: () => ({ threads: [], breadcrumbs: mock.breadcrumbs }),
      dispatch: (event: object) => mock.events.push(event),
    },
  };
  return mock;
}
