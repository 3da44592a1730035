import { App } from '@capacitor/app';
import type { Plugin } from '@capacitor/core';
import { Observable } from 'rxjs';

/** An event of the App plugin. It is listened to for as long as this is subscribed to. */
export function appEvents<T = void>(name: 'pause' | 'resume' | 'appRestoredResult'): Observable<T> {
  return new Observable((subscriber) => {
    const listening = (App as Plugin).addListener(name, (event: T) => subscriber.next(event));
    return () => void listening.then(({ remove }) => remove());
  });
}
