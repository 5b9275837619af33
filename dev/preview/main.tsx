import './preview.css';

import { App } from '@lucerna/mobile/App';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';

import { createBrowserServices } from './create-browser-services';
import { DevPanel } from './DevPanel';

function renderInto(elementId: string, element: ReactElement): void {
  const container = document.getElementById(elementId);
  if (!container) throw new Error(`index.html has no element with id "${elementId}"`);
  createRoot(container).render(element);
}

// Hides inactive tabs from assistive technology, as a phone does.
enableScreens();
renderInto('root', <App services={createBrowserServices()} />);
renderInto('panel', <DevPanel />);
