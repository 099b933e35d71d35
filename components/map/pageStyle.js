// The part of Leaflet's style sheet that this map needs, and the map's own look. Metro would put an imported
// style sheet in the first load.

/** The eight-pointed star of zellige tiles. */
const STAR =
  'polygon(50% 0,65% 15%,85% 15%,85% 35%,100% 50%,85% 65%,85% 85%,65% 85%,50% 100%,35% 85%,15% 85%,15% 65%,0 50%,15% 35%,15% 15%,35% 15%)';

/** @param {import('../theme').Colors} colors */
export const pageStyle = (colors) => `
.map { position: absolute; inset: 0; overflow: hidden; z-index: 0; background: ${colors.land}; outline-offset: -2px;
  font: 0.8125rem/1.25 PlexArabic400, system-ui, sans-serif; color: ${colors.neutral};
  -webkit-user-select: none; user-select: none; -webkit-tap-highlight-color: transparent; }
.map.leaflet-touch-drag { touch-action: none; cursor: crosshair; }
.leaflet-dragging .map { cursor: grabbing; }
.map :is(.leaflet-pane, .leaflet-pane > svg, .leaflet-layer, .leaflet-tile-container, .leaflet-tile, .leaflet-marker-icon) {
  position: absolute; left: 0; top: 0; }
.map .leaflet-zoom-animated { transform-origin: 0 0; }
.map .leaflet-tile { visibility: hidden; -webkit-user-drag: none; }
.map .leaflet-tile[src].leaflet-tile-loaded, .map .square { visibility: inherit; }
.map :is(.leaflet-tile, .leaflet-marker-icon, svg, path) { pointer-events: none; }
.map .leaflet-marker-icon.leaflet-interactive { pointer-events: auto; cursor: grab; }
.map .leaflet-tile-pane { z-index: 200; }
.map .leaflet-overlay-pane { z-index: 400; }
.map .leaflet-marker-pane { z-index: 600; }
.map .leaflet-bottom.leaflet-left { position: absolute; z-index: 800; left: 12px; bottom: 8px; pointer-events: none; }
.map .leaflet-control-scale-line { box-sizing: border-box; padding: 0 4px; white-space: nowrap; font-weight: 600;
  color: ${colors.ink}; background: ${colors.land}; border: solid ${colors.ink}; border-width: 0 2px 2px; }

.map .inverted { filter: invert(1) hue-rotate(180deg) brightness(0.9); }
.map .square { box-sizing: border-box; border: solid ${colors.outline}22; border-width: 1px 0 0 1px; }
.map .mark { display: grid; place-items: center; }
.map .mark::before, .map .mark::after { grid-area: 1 / 1; box-sizing: border-box; border-radius: 50%; }
.map .home::before { content: ''; width: 22px; height: 22px; border-radius: 0; background: ${colors.primary}; clip-path: ${STAR}; }
.map .home::after { content: ''; z-index: 1; width: 7px; height: 7px; background: ${colors.onPrimary}; }
.map .position::before { content: ''; width: 18px; height: 18px; background: ${colors.progress}; border: 3px solid ${colors.card}; }
.map .pin::before { content: ''; width: 24px; height: 24px; border-radius: 50% 50% 0; transform: rotate(45deg);
  background: ${colors.error}; box-shadow: 0 0 0 2px ${colors.card}; }
.map .pin::after { content: ''; z-index: 1; width: 8px; height: 8px; background: ${colors.card}; }
.map .corner::before { content: ''; width: 17px; height: 17px; background: ${colors.card}; border: 3px solid ${colors.primary}; }
.map .corner[aria-pressed='true'] { border-radius: 50%; background: ${colors.primary}33; }
.map .corner[aria-pressed='true']::before { width: 26px; height: 26px; background: ${colors.primary}; border-color: ${colors.card}; }
.map .town::before { content: ''; position: absolute; left: -3px; top: -3px; width: 6px; height: 6px; border-radius: 50%; background: currentColor; }
.map .name > span { position: absolute; transform: translate(-50%, -50%); max-width: 10em; padding: 0 2px; overflow: hidden;
  white-space: nowrap; text-overflow: ellipsis; unicode-bidi: plaintext;
  text-shadow: 0 0 2px ${colors.land}, 0 0 2px ${colors.land}, 0 0 2px ${colors.land}; }
.map .name.major { color: ${colors.ink}; font-weight: 600; }
`;
