import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import type { StoreApi } from 'zustand';

import { DevMenu } from './DevMenu';
import type { DevSettings } from './devSettings';

import { createApp } from '~/App';
import type { AppServices } from '~/services/AppServices';

/** Registers the unchanged app with the dev menu drawn over it. */
export function registerDevApp(services: AppServices, settingsStore: StoreApi<DevSettings>): void {
  const App = createApp(services);

  function DevApp(): ReactElement {
    return (
      <>
        <App />
        <DevMenu settingsStore={settingsStore} />
      </>
    );
  }

  registerRootComponent(DevApp);
}
