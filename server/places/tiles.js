const STADIA_CREDITS = [
  { name: '© Stadia Maps', url: 'https://stadiamaps.com/' },
  { name: '© OpenMapTiles', url: 'https://openmaptiles.org/' },
  { name: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
];

/** @param {string} style @param {string} key */
const stadiaUrl = (style, key) =>
  `https://tiles.stadiamaps.com/tiles/${style}/{z}/{x}/{y}{r}.png?api_key=${encodeURIComponent(key)}`;

/**
 * Where the app gets the map's tiles, or null where none are set up.
 * @param {import('../settings.js').Settings} settings
 */
export function tilesOf({ tileUrl, tileCredit, stadiaKey }) {
  if (tileUrl) {
    const credits = tileCredit ? [{ name: tileCredit, url: null }] : STADIA_CREDITS;
    return { url: tileUrl, darkUrl: null, credits };
  }
  if (!stadiaKey) return null;
  return {
    url: stadiaUrl('osm_bright', stadiaKey),
    darkUrl: stadiaUrl('alidade_smooth_dark', stadiaKey),
    credits: STADIA_CREDITS,
  };
}
