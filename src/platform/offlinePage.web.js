// Lets the page open with no connection. Browsers offer service workers on HTTPS and localhost alone.
if (!__DEV__)
  window.addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(console.warn));
