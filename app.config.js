/**
 * Adds to `app.json` what differs from one installation to the next.
 * @param {import('expo/config').ConfigContext} context
 */
export default function configure({ config }) {
  const { API_URL, EAS_BUILD, GOOGLE_SERVICES_JSON } = process.env;
  if (EAS_BUILD && !API_URL && process.env.EAS_BUILD_PROFILE !== 'development') {
    throw new Error("Set API_URL to the server's HTTPS address: the app has no other way to find it.");
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_JSON },
    extra: { ...config.extra, apiUrl: API_URL?.replace(/\/+$/, '') },
  };
}
