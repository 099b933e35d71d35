import L from 'leaflet';

const TIMEOUT_MS = 8_000;
const RETRY_MS = 30_000;

/**
 * A refused tile is a picture of the error, which an image would show as if it were the map. So each tile is fetched,
 * and its status read.
 * @param {HTMLImageElement} tile
 * @param {string} url
 * @param {AbortController} request
 */
async function fill(tile, url, request) {
  const silence = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      signal: request.signal,
      credentials: 'omit',
      referrerPolicy: 'origin',
    });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    tile.src = URL.createObjectURL(await response.blob());
    await tile.decode();
  } finally {
    clearTimeout(silence);
    URL.revokeObjectURL(tile.src);
  }
}

/**
 * Tiles that tell when any of them fails, by its status or by silence, and that try again by themselves.
 * @param {{ url: string, inverted: boolean }} source
 * @param {(failing: boolean) => void} report
 */
export function tileLayer({ url, inverted }, report) {
  const layer = L.gridLayer({
    noWrap: true,
    className: inverted ? 'inverted' : '',
    updateWhenZooming: false,
  });
  /** The tiles that the layer holds. @type {Map<HTMLElement, { request: AbortController, failed?: true }>} */
  const tiles = new Map();
  const isFailing = () => [...tiles.values()].some(({ failed }) => failed);
  const retry = setInterval(() => isFailing() && layer.redraw(), RETRY_MS);

  /** @param {L.Coords} coords @param {L.DoneCallback} done */
  function createTile({ x, y, z }, done) {
    const tile = Object.assign(document.createElement('img'), { alt: '' });
    const request = new AbortController();
    tiles.set(tile, { request });
    fill(tile, L.Util.template(url, { x, y, z, r: L.Browser.retina ? '@2x' : '' }), request).then(
      () => tiles.has(tile) && done(undefined, tile),
      (error) => {
        if (!tiles.has(tile)) return;
        tile.removeAttribute('src');
        tiles.set(tile, { request, failed: true });
        report(true);
        done(error, tile);
      },
    );
    return tile;
  }

  return Object.assign(layer, { createTile })
    .on('tileunload', ({ tile }) => {
      tiles.get(tile)?.request.abort();
      tiles.delete(tile);
    })
    .on('load', () => report(isFailing()))
    .on('remove', () => clearInterval(retry));
}

/** Squares that move with the map, so that dragging it shows where there is nothing else. */
export const gridLayer = () =>
  Object.assign(L.gridLayer({ tileSize: 64, zIndex: 0 }), {
    createTile: () => L.DomUtil.create('div', 'square'),
  });
