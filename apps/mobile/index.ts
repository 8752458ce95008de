// Hermes has no Intl.PluralRules, which Russian plurals need.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/app';
import { startCrashReporting } from './src/platform/native/crash-reporter';
import { defineBackgroundLocationTask } from './src/platform/native/location';
import { createNativePlatform } from './src/platform/native/native-platform';
import { reportBackgroundPosition } from './src/screens/driver/shift/report-background-position';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
void preventAutoHideAsync();

const platform = createNativePlatform(process.env.EXPO_PUBLIC_API_URL);

defineBackgroundLocationTask((position) => reportBackgroundPosition(platform, position));
registerRootComponent(() => createElement(App, { platform }));
