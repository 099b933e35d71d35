// Keeps a Leaflet map in step with a scene.
import L from 'leaflet';
import { drawingLayer } from './drawingLayer';
import { DECORATION, boundsOf, markIcon, pathOf, pointAt } from './figures';
import { namesLayer } from './names';
import { gridLayer, tileLayer } from './tileLayer';

/** @import { Frame, MapEvents, Scene } from './scene' */

const MARGIN = 20;

/** @param {Scene} scene */
function sceneryOf({ shapes, home, position, colors }) {
  const faint = {
    color: colors.muted,
    weight: 1,
    dashArray: '4 3',
    fillColor: colors.card,
    fillOpacity: 0.35,
  };
  const plain = { color: colors.primary, weight: 2, fillOpacity: 0.12 };
  return L.layerGroup([
    // The first shape lies on top.
    ...shapes.map((shape) => pathOf(shape, shape.faint ? faint : plain)).reverse(),
    ...(home ? [L.marker(home, { ...DECORATION, icon: markIcon('home') })] : []),
    ...(position ? [L.marker(position, { ...DECORATION, icon: markIcon('position') })] : []),
  ]);
}

/** @param {HTMLElement} element @param {Scene} first @param {() => MapEvents} events */
export function createMap(element, first, events) {
  const moves = !first.still;
  const map = L.map(element, {
    minZoom: 4,
    maxZoom: 19,
    zoomSnap: 0.25,
    zoomControl: false,
    attributionControl: false,
    dragging: moves,
    touchZoom: moves,
    scrollWheelZoom: moves,
    keyboard: moves,
    boxZoom: false,
    // A tap places a point, so two must not zoom as well.
    doubleClickZoom: false,
    // Leaflet ignores a tap on + during the animation, and throws if the map is removed then.
    zoomAnimation: false,
    fadeAnimation: false,
    trackResize: false,
  });
  if (moves) L.control.scale({ imperial: false, maxWidth: 110 }).addTo(map);

  const drawn = drawingLayer(map, events);
  /** @type {Record<string, L.Layer | null>} */
  const layers = {};
  let scene = first;
  /** The scene that is on screen. @type {Scene | undefined} */
  let shown;

  /** @param {string} name @param {L.Layer | null} layer */
  function replace(name, layer) {
    layers[name]?.remove();
    layers[name] = layer?.addTo(map) ?? null;
  }

  /** @param {Frame} frame */
  function show({ figures, maxZoom }) {
    // Above, a pin stands over its point and the controls lie. A low map keeps a quarter of its height for the figures.
    const [above, below] = scene.drawing && moves ? [3, 2] : [2, 0.75];
    const unit = Math.min(MARGIN, (0.75 * map.getSize().y) / (above + below));
    const paddingTopLeft = L.point(MARGIN, above * unit);
    const paddingBottomRight = L.point(MARGIN, below * unit);
    map.fitBounds(boundsOf(figures), { maxZoom, paddingTopLeft, paddingBottomRight, animate: false });
  }

  /** A point that was typed, or a circle that has grown, is brought into view. @param {Scene['drawing']} before */
  function keepInView(before) {
    const { drawing } = scene;
    const point = drawing?.points[drawing.selected ?? 0];
    if (!point) return;
    if (drawing.radiusKm && before?.radiusKm && drawing.radiusKm !== before.radiusKm) {
      if (!map.getBounds().contains(boundsOf([drawing])))
        show({ figures: [drawing], maxZoom: map.getZoom() });
    } else if (
      !map.getBounds().contains(point) &&
      !before?.points.some((old) => L.latLng(old).equals(point))
    ) {
      map.panTo(point, { animate: false });
    }
  }

  function render() {
    // A screen that lies under another has no size.
    if (element.clientWidth === 0 || element.clientHeight === 0) return;
    const before = shown;
    shown = scene;
    // From a WebView's bridge, every value is a new object each time.
    const changed = (/** @type {(keyof Scene)[]} */ ...parts) =>
      parts.some((part) => JSON.stringify(scene[part]) !== JSON.stringify(before?.[part]));

    map.invalidateSize({ animate: false });
    if (changed('frame')) show(scene.frame);
    else if (changed('detour') && scene.detour) show(scene.detour);
    else if (changed('zoomSteps')) map.setZoom(map.getZoom() + scene.zoomSteps - (before?.zoomSteps ?? 0));
    else if (changed('drawing')) keepInView(before?.drawing ?? null);

    if (changed('tiles'))
      replace('tiles', scene.tiles && tileLayer(scene.tiles, (failing) => events().onTiles(failing)));
    if (changed('blank')) replace('grid', scene.blank ? gridLayer() : null);
    if (changed('shapes', 'home', 'position', 'colors')) replace('scenery', sceneryOf(scene));
    if (changed('drawing', 'locked', 'shapes', 'home', 'position', 'colors')) drawn.draw(scene);
    if (changed('shapes', 'places', 'home', 'drawing')) replace('names', namesLayer(map, scene));
  }

  map.on('click', ({ latlng, containerPoint }) => {
    if (moves && !scene.locked) events().onTap(pointAt(latlng), drawn.edgeAt(containerPoint));
  });
  // Where the map has come to rest, for a program that drives the page.
  map.on('movestart', () => delete element.dataset.view);
  map.on('moveend', () => {
    const { lat, lng } = map.getCenter();
    element.dataset.view = [lat, lng, map.getZoom()].join();
    replace('names', namesLayer(map, scene));
  });

  const resizing = new ResizeObserver(render);
  resizing.observe(element);

  return {
    /** @param {Scene} next */
    update(next) {
      scene = next;
      render();
    },
    remove() {
      resizing.disconnect();
      map.remove();
    },
  };
}
