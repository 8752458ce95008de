import './shell/preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../src/app';
import { previewPlatform } from './fakes/preview-platform';
import { preventClippedScrolling } from './shell/prevent-clipped-scrolling';
import { PreviewShell } from './shell/preview-shell';

/** A narrower window, including the shell's own iframe, shows the app alone. */
const MIN_SHELL_WIDTH = 780;

function PreviewApp() {
  return <App platform={previewPlatform} />;
}

preventClippedScrolling();
registerRootComponent(innerWidth >= MIN_SHELL_WIDTH ? PreviewShell : PreviewApp);
