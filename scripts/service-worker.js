/* global SHELL */
// The web build prepends SHELL: its version and the list of its files.

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(SHELL.version)
      .then((cache) => cache.addAll(SHELL.files))
      .then(() => self.skipWaiting()),
  );
});

self.addEventListener('activate', (event) => {
  const dropOlder = (names) =>
    Promise.all(names.filter((name) => name !== SHELL.version).map((name) => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(dropOlder)
      .then(() => self.clients.claim()),
  );
});

/** The app's own files come from the cache, so it starts with no network. The API is never cached here. */
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  const isScreen = event.request.mode === 'navigate' && !/^\/(recipes|media|health|docs)\b/.test(pathname);
  if (!isScreen && !SHELL.files.includes(pathname)) return;
  event.respondWith(
    caches.match(isScreen ? '/' : pathname, { ignoreVary: true }).then((cached) => cached ?? fetch(event.request)),
  );
});

self.addEventListener('notificationclick', (event) => {
  const { data } = event.notification;
  event.notification.close();
  const open = ([tab]) => {
    if (!tab) return self.clients.openWindow(`/cook/${data.recipeId}?step=${data.stepIndex}`);
    tab.postMessage(data);
    return tab.focus();
  };
  event.waitUntil(self.clients.matchAll({ type: 'window' }).then(open));
});
