import * as Sentry from '@sentry/react-native';
import * as Device from 'expo-device';

import type { CrashReporter } from '../platform';

/** A Russian mobile number in any common spelling, unless it is part of a longer identifier. */
const PHONE_PATTERN = /(?<![\w-])(?:\+?[78][\s(-]*)?9(?:[\s()-]*\d){9}(?![\w-])/g;

/**
 * A native crash is sent without `beforeSend`, and the iOS SDK's own breadcrumbs, which hold full
 * URLs and the titles of pressed buttons, skip `beforeBreadcrumb`. `Sentry.init` forwards these
 * options to that SDK. JavaScript breadcrumbs reach both native SDKs already sanitized.
 */
const IOS_OPTIONS = { enableNetworkBreadcrumbs: false, enableAutoBreadcrumbTracking: false };

function redactPhones<Value extends object>(value: Value): Value {
  const json = JSON.stringify(value, (_key, field: unknown) =>
    typeof field === 'string' ? field.replace(PHONE_PATTERN, '[phone]') : field,
  );
  return JSON.parse(json) as Value;
}

function sanitizeBreadcrumb(breadcrumb: Sentry.Breadcrumb): Sentry.Breadcrumb | null {
  // Console output can hold any object, and a query string holds addresses and coordinates.
  if (breadcrumb.category === 'console') return null;
  const url: unknown = breadcrumb.data?.url;
  const data =
    typeof url === 'string' ? { ...breadcrumb.data, url: url.split('?')[0] } : breadcrumb.data;
  return redactPhones({ ...breadcrumb, data });
}

function sanitizeEvent({ sdkProcessingMetadata, ...event }: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const user = event.user && { id: event.user.id };
  // The SDK's metadata is never sent and may hold circular references.
  return { ...redactPhones({ ...event, user }), sdkProcessingMetadata };
}

/** Without `dsn`, the SDK is not started and `crashReporter` sends nothing. */
export function startCrashReporting(dsn: string | undefined) {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    beforeSend: sanitizeEvent,
    beforeBreadcrumb: sanitizeBreadcrumb,
    ...IOS_OPTIONS,
  });
  // `Device.deviceName` is left out: it usually holds the owner's name.
  Sentry.setContext('expo_device', {
    manufacturer: Device.manufacturer,
    modelName: Device.modelName,
    osName: Device.osName,
    osVersion: Device.osVersion,
    totalMemory: Device.totalMemory,
  });
}

export const crashReporter: CrashReporter = {
  setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
  captureError: (error) => void Sentry.captureException(error),
};
