import { inject, Injector, type Provider } from '@angular/core';
import { Capacitor } from '@capacitor/core';
import type { OnProgress } from '#models/text/message';
import { RESTORE_LIBRARY } from '#services/storage/database';

/** Lets the storage turn to the safety copy after an eviction. Only phones have one. */
export function provideSafetyCopy(): Provider {
  return {
    provide: RESTORE_LIBRARY,
    useFactory: () => {
      const injector = inject(Injector);
      return async (onProgress: OnProgress) => {
        if (!Capacitor.isNativePlatform()) return false;
        const { restoreSafetyCopy } = await import('./safety-copy-restore');
        return restoreSafetyCopy(injector, onProgress);
      };
    },
  };
}
