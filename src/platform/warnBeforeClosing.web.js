/** Has the browser ask before the page is closed or reloaded. Gives the function that ends this. */
export function warnBeforeClosing() {
  const warn = (/** @type {Event} */ event) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
