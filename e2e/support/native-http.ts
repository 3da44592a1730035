import { refuse } from './fake-phone';

/**
 * Gives a `FakePhone` Capacitor's own HTTP call, before it is installed. Like the real one, it keeps
 * the cookies that it is given and sends them back. `reply` gives a body and perhaps a status, or
 * nothing where no connection is made. Gives the requests.
 */
export function addNativeHttp(phone, reply) {
  const requests = [];
  let cookie;
  phone.plugins.CapacitorCookies = { clearAllCookies: () => void (cookie = undefined) };
  phone.plugins.CapacitorHttp = {
    async get({ url, headers }) {
      requests.push({ url, headers, cookie });
      const answer = await reply(url);
      if (!answer) return refuse('UnknownHostException', 'Unable to resolve host');
      cookie = 'session=1';
      return { url, status: answer.status ?? 200, data: answer.body ?? '', headers: {} };
    },
  };
  return requests;
}
