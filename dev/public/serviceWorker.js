// Lets the page answer its own requests under /phone/ (see browser/localAddresses.ts), and lets it
// launch with no network, as an installed app does.

self.addEventListener('install', () => self.skipWaiting());

// Neither the first load nor a hard reload goes through a worker, so the page asks to be claimed.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== self.origin) return;
  if (pathname.startsWith('/phone/')) event.respondWith(askPage(event));
  else if (!navigator.onLine) event.respondWith(fromCache(event.request));
});

async function askPage({ clientId, request }) {
  const page = await self.clients.get(clientId);
  if (!page) return Response.error();
  const { port1, port2 } = new MessageChannel();
  page.postMessage({ url: request.url, range: request.headers.get('Range') }, [port2]);
  const { data } = await new Promise((resolve) => (port1.onmessage = resolve));
  return new Response(data.body, data);
}

async function fromCache(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}
