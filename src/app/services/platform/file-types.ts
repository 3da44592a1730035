import { Capacitor } from '@capacitor/core';

/**
 * What a file input for lists and backups accepts. Without a limit iOS offers video, which ends
 * the app. With one, Android greys out a file that a cloud drive has given another type.
 */
export const TEXT_FILES =
  Capacitor.getPlatform() === 'ios'
    ? '.csv,.tsv,.txt,.json,text/csv,text/tab-separated-values,text/plain,application/json'
    : null;
