import Constants from 'expo-constants';

/** Set by `API_URL` when the app is built or served: see `app.config.js`. @type {string} */
export const serverUrl = Constants.expoConfig?.extra?.apiUrl;
