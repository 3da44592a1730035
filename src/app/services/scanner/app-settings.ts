import { Capacitor } from '@capacitor/core';
import { AndroidSettings, NativeSettings } from 'capacitor-native-settings';

/** Opens the app's page in the system's settings. False where it cannot, as in a browser. */
export async function openAppSettings(): Promise<boolean> {
  if (Capacitor.getPlatform() === 'ios') {
    // Capacitor hands this address to the system, so iOS needs no plugin.
    location.assign('app-settings:');
    return true;
  }
  return NativeSettings.openAndroid({ option: AndroidSettings.ApplicationDetails }).then(
    () => true,
    () => false,
  );
}
