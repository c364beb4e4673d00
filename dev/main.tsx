import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { createStore } from '../src/store/createStore';
import { browserDeviceAdapters } from './device/browserDeviceAdapters';
import { API_URL } from './preview/devServerClient';
import { PhoneInsetsProvider } from './preview/PhoneInsetsProvider';
import { PreviewPage } from './preview/PreviewPage';

// Matches the breakpoint in preview/PreviewPage.css.
const WIDE_WINDOW_QUERY = '(min-width: 820px)';

// On a wide window, PreviewPage loads this page again in a phone-sized iframe.
const isInPhoneFrame = window.frameElement !== null;
const isWideWindow = window.matchMedia(WIDE_WINDOW_QUERY).matches;

createRoot(document.getElementById('root') as HTMLElement).render(
  isWideWindow && !isInPhoneFrame ? (
    <PreviewPage />
  ) : (
    <App
      store={createStore({ device: browserDeviceAdapters, apiUrl: API_URL })}
      device={browserDeviceAdapters}
      apiUrl={API_URL}
      InsetsProvider={isInPhoneFrame ? PhoneInsetsProvider : undefined}
    />
  ),
);
