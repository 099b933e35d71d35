// The pin, circle or polygon that is being placed, with a handle on each point.
import L from 'leaflet';
import { DECORATION, markIcon, pathOf, pointAt } from './figures';

/** @import { MapEvents, Scene } from './scene' */

/** A tap this many pixels from an edge is on it. */
const EDGE_REACH = 12;

/** @param {L.Map} map @param {() => MapEvents} events */
export function drawingLayer(map, events) {
  const layer = L.layerGroup().addTo(map);
  /** @type {L.Marker[]} */
  let handles = [];
  /** @type {L.Circle | L.Polygon | undefined} */
  let outline;

  function followHandles() {
    if (outline instanceof L.Circle) outline.setLatLng(handles[0].getLatLng());
    else outline?.setLatLngs(handles.map((handle) => handle.getLatLng()));
  }

  /** @param {L.Marker} handle @param {number} index @param {boolean} movesToTap A lone point needs no choosing. */
  const listenTo = (handle, index, movesToTap) =>
    handle
      .on('drag', followHandles)
      .on('dragend', () => events().onDrag(index, pointAt(handle.getLatLng())))
      .on('click', ({ originalEvent }) =>
        // A screen reader clicks at no place.
        movesToTap && originalEvent.detail > 0
          ? events().onTap(pointAt(map.mouseEventToLatLng(originalEvent)), null)
          : events().onSelect(index),
      )
      .on('keydown', (event) => {
        const { key } = /** @type {L.LeafletKeyboardEvent} */ (event).originalEvent;
        if (key === 'Enter' || key === ' ') events().onSelect(index);
      });

  return {
    /** @param {Scene} scene */
    draw({ drawing, colors, still, locked }) {
      const focused = handles.findIndex((handle) => handle.getElement() === document.activeElement);
      layer.clearLayers();
      [handles, outline] = [[], undefined];
      if (!drawing?.points.length) return;

      const { kind, points, names, selected = 0, faulty } = drawing;
      const color = faulty ? colors.error : colors.primary;
      if (kind !== 'pin') outline = pathOf(drawing, { color, weight: 2.5, fillOpacity: 0.14 }).addTo(layer);
      handles = points.map((point, index) => {
        const icon = markIcon(kind === 'pin' ? 'pin' : 'corner');
        const zIndexOffset = index === selected ? 2000 : 1000;
        if (still) return L.marker(point, { ...DECORATION, icon, zIndexOffset }).addTo(layer);
        const handle = L.marker(point, {
          icon,
          zIndexOffset,
          draggable: !locked,
          autoPanOnFocus: false,
        }).addTo(layer);
        handle.getElement()?.setAttribute('aria-label', names[index]);
        handle.getElement()?.setAttribute('aria-pressed', String(index === selected));
        return listenTo(handle, index, kind !== 'polygon' && !locked);
      });
      handles[focused]?.getElement()?.focus({ preventScroll: true });
    },

    /** The corner whose edge to the next passes by this spot. @param {L.Point} spot */
    edgeAt(spot) {
      if (handles.length < 3) return null;
      const corners = handles.map((handle) => map.latLngToContainerPoint(handle.getLatLng()));
      const distances = corners.map((corner, index) =>
        L.LineUtil.pointToSegmentDistance(spot, corner, corners[(index + 1) % corners.length]),
      );
      const least = Math.min(...distances);
      return least <= EDGE_REACH ? distances.indexOf(least) : null;
    },
  };
}
