import { type EnvironmentProviders, provideAppInitializer, type Provider } from '@angular/core';
import { ConfigToken } from '@ionic/angular/common';
import { initialize, type IonicConfig } from '@ionic/core/components';

/**
 * Stands in for `provideIonicAngular`, which also loads Ionic's modal and popover at start. The
 * app uses neither, and they would take it over its size budget.
 */
export function provideIonic(config: IonicConfig): (Provider | EnvironmentProviders)[] {
  return [
    { provide: ConfigToken, useValue: config },
    provideAppInitializer(() => {
      document.documentElement.classList.add('ion-ce');
      initialize(config);
    }),
  ];
}
