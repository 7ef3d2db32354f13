import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { CrashReports } from './CrashReports';

// Where Bugsnag attaches a thrown value that is not an Error, whole.
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'ErrorUtils globalHandler',
  'promise rejection tracking',
  'error cause',
];
const ERROR_CLASS = /^\w*(Error|Exception)$/;
const BUNDLE_FILE = /\.(js)?bundle\b/;

function keepOnlyClassAndStack(event: Event): void {
  for (const section of THROWN_VALUE_SECTIONS) event.clearMetadata(section);
  for (const error of event.errors) {
    error.errorMessage = '';
    // Any thrown object's `name` becomes the class, and lines of a message can parse as frames.
    if (!ERROR_CLASS.test(error.errorClass)) error.errorClass = 'Error';
    error.stacktrace = error.stacktrace.filter(frame => BUNDLE_FILE.test(frame.file));
  }
}

/** Without a key the native client has not started, and starting this one would throw. */
export function startPhoneCrashReports(bugsnagKey: string | undefined): CrashReports {
  if (!bugsnagKey) return { report: () => {} };

  Bugsnag.start({
    onError: keepOnlyClassAndStack,
    // The only ones made in JavaScript are console lines and requests with their whole URL.
    onBreadcrumb: () => false,
  });
  return { report: error => Bugsnag.notify(error instanceof Error ? error : new Error()) };
}
