// Lookups and covers go straight to their hosts, under the page's own security policy.
self.addEventListener('fetch', (event) => {
  if (!event.request.url.startsWith(`${self.origin}/`)) event.stopImmediatePropagation();
});

self.importScripts('./ngsw-worker.js');
