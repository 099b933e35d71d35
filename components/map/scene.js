// What a map shows. On a phone it crosses into a WebView, so it holds only what JSON can.

/** @typedef {{ lat: number, lng: number }} Point */

/** A circle is its centre and a radius. Without a radius, the points are a polygon's corners. */
/** @typedef {{ points: Point[], radiusKm?: number }} Figure */
/** @typedef {Figure & { name: string, faint: boolean }} Shape */
/** @typedef {Point & { name: string, major: boolean }} Place */

/**
 * What the user is placing. Each point can be dragged.
 * @typedef {object} Drawing
 * @property {'pin' | 'circle' | 'polygon'} kind
 * @property {Point[]} points
 * @property {string[]} names What screen readers call each point.
 * @property {number} [radiusKm]
 * @property {number} [selected]
 * @property {boolean} [faulty]
 */

/**
 * The map moves to show these figures whenever its frame changes. `turn` asks for the same ones again.
 * @typedef {{ figures: Figure[], maxZoom: number, turn?: number }} Frame
 */

/** @typedef {{ name: string, url: string | null }} Credit */
/** @typedef {{ url: string, darkUrl: string | null, credits: Credit[] }} Tiles */

/**
 * @typedef {object} Scene
 * @property {string} label
 * @property {import('../theme').Colors} colors
 * @property {{ url: string, inverted: boolean } | null} tiles
 * @property {boolean} blank There are no tiles to show, so it draws a grid and the places.
 * @property {Place[]} places The more important ones first.
 * @property {Point | null} home
 * @property {Point | null} position The device's.
 * @property {Shape[]} shapes
 * @property {Drawing | null} drawing
 * @property {Frame} frame
 * @property {Frame | null} detour Followed like `frame`, for the map's own controls.
 * @property {number} zoomSteps The sum of the taps on + and −.
 * @property {boolean} still A picture, which takes no touch.
 * @property {boolean} locked It can be moved, and the drawing cannot.
 */

/**
 * @typedef {object} MapEvents
 * @property {(point: Point, edge: number | null) => void} onTap `edge` is the corner after which an edge was tapped.
 * @property {(index: number, point: Point) => void} onDrag
 * @property {(index: number) => void} onSelect
 * @property {(failing: boolean) => void} onTiles
 */

export {};
