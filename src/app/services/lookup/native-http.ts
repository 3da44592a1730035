import { HttpErrorResponse } from '@angular/common/http';
import { CapacitorCookies, CapacitorHttp } from '@capacitor/core';

/** The phone's own HTTP call, which needs no host's leave. It fails as `HttpClient` does. */
export async function nativeText(url: string, timeoutMs: number): Promise<string> {
  // The call keeps the cookies that it is given, and has no switch for that. The app needs none.
  await CapacitorCookies.clearAllCookies();
  const reply = await CapacitorHttp.get({
    url,
    responseType: 'text',
    headers: { 'User-Agent': navigator.userAgent },
    connectTimeout: timeoutMs,
    readTimeout: timeoutMs,
  }).catch((error: unknown) => {
    throw new HttpErrorResponse({ url, status: 0, error });
  });
  if (reply.status !== 200) throw new HttpErrorResponse({ url, status: reply.status });
  return String(reply.data);
}
