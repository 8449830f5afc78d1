import type { Role } from '@courier/domain/users/user';
import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type Raygun from 'raygun4reactnative';
import type { ErrorUtils } from 'react-native';
import { redactError } from './redact-error';

const ANONYMOUS_ID_KEY = 'crashReporter.anonymousId';
const FATAL_REPORT_TIMEOUT_MS = 2_000;

export interface CrashReporter {
  reportError: (error: unknown) => void;
  /** Tags later reports. Null while nobody is signed in. */
  setReportedRole: (role: Role | null) => void;
}

/** The part of the `HermesInternal` global that React Native's types leave out. */
export interface HermesRuntime {
  enablePromiseRejectionTracker: (options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, error: unknown) => void;
  }) => void;
}

type ReportTag = 'handled' | 'unhandled' | 'fatal';

interface CrashReporterOptions {
  raygun: Pick<typeof Raygun, 'init' | 'setUser' | 'setTags' | 'sendError'>;
  storage: Pick<AsyncStorageStatic, 'getItem' | 'setItem'>;
  errorUtils: ErrorUtils;
  hermes: HermesRuntime;
  createId: () => string;
  /** Reporting is off without it. */
  apiKey: string | undefined;
  appVersion: string | undefined;
  /** Defaults to Raygun's own. */
  endpointUrl?: string;
}

const DISABLED_REPORTER: CrashReporter = {
  reportError: (error) => console.warn(error),
  setReportedRole: () => undefined,
};

async function loadAnonymousId({ storage, createId }: CrashReporterOptions): Promise<string> {
  try {
    const anonymousId = (await storage.getItem(ANONYMOUS_ID_KEY)) ?? createId();
    await storage.setItem(ANONYMOUS_ID_KEY, anonymousId);
    return anonymousId;
  } catch {
    // A full disk must still be reportable, so the id then lasts for this process only.
    return createId();
  }
}

export function createCrashReporter(options: CrashReporterOptions): CrashReporter {
  const { raygun, errorUtils, hermes, apiKey, appVersion, endpointUrl } = options;
  if (!apiKey) return DISABLED_REPORTER;

  const defaultErrorHandler = errorUtils.getGlobalHandler();
  raygun.init({
    apiKey,
    version: appVersion,
    enableCrashReporting: true,
    // Native reports cannot be redacted, and they include IP addresses and the device's name.
    disableNativeCrashReporting: true,
    // Raygun would replace the global Promise.
    disableUnhandledPromiseRejectionReporting: true,
    customCrashReportingEndpoint: endpointUrl,
  });
  const anonymousIdPromise = loadAnonymousId(options);

  async function sendReport(error: unknown, tag: ReportTag): Promise<void> {
    try {
      // Raygun's default identifier is the device's hardware id.
      raygun.setUser({ identifier: await anonymousIdPromise, isAnonymous: true });
      await raygun.sendError(redactError(error), { tags: [tag] });
    } catch (sendingError) {
      console.warn('The crash report was dropped.', sendingError);
    }
  }

  // Replaces Raygun's handler, which sends the raw message and waits without a timeout.
  errorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const timeout = new Promise<void>((resolve) => setTimeout(resolve, FATAL_REPORT_TIMEOUT_MS));
    void Promise.race([sendReport(error, isFatal ? 'fatal' : 'unhandled'), timeout]).then(() =>
      defaultErrorHandler(error, isFatal),
    );
  });

  // React Native tracks rejections only in a development build.
  hermes.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => void sendReport(error, 'unhandled'),
  });

  return {
    reportError: (error) => void sendReport(error, 'handled'),
    setReportedRole: (role) => raygun.setTags(`role:${role ?? 'none'}`),
  };
}
