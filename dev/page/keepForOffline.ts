const APP_FILE = /\.(bundle|css|js|png|ttf)\b/;

/** Caches the page and all that it loads, for the service worker to launch it from when offline. */
export function keepForOffline(): void {
  const kept = new Set<string>();
  const keep = (url: string) => {
    if (kept.has(url) || !navigator.onLine) return;
    kept.add(url);
    // At worst the next launch needs the network.
    caches
      .open('app')
      .then((cache) => cache.add(url))
      .catch(() => {});
  };
  keep(location.href);
  new PerformanceObserver((loaded) => {
    for (const { name } of loaded.getEntries()) {
      if (name.startsWith(`${location.origin}/`) && APP_FILE.test(name)) keep(name);
    }
  }).observe({ type: 'resource', buffered: true });
}
