/** The server that sent the page is the API too. */
export const serverUrl = window.location.origin;
