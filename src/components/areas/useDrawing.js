import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useState } from 'react';
import { LIMITS } from '../../../utils/limits.js';

/** @import { AreaValues } from '../../../utils/forms/areaForm.js' */
/** @import { Pin } from '../../../utils/types.js' */

/** @typedef {Pick<AreaValues, 'shape' | 'centerLat' | 'centerLng' | 'points'>} Sketch */

const SKETCHED = /** @type {const} */ (['shape', 'centerLat', 'centerLng', 'points']);

/**
 * The steps by which an area's outline is drawn, each of which can be undone.
 * @param {import('./useAreaForm').AreaForm} form
 */
export function useDrawing(form) {
  const { shape, centerLat, centerLng, points: corners } = form.values;
  const [history, setHistory] = useState(/** @type {{ sketch: Sketch, selected: number }[]} */ ([]));
  const [chosen, select] = useState(Infinity);

  const centre = centerLat === null || centerLng === null ? [] : [{ lat: centerLat, lng: centerLng }];
  const points = shape === 'circle' ? centre : corners.map(([lat, lng]) => ({ lat, lng }));
  const selected = Math.min(chosen, points.length - 1);
  const isFull = shape === 'polygon' && corners.length >= LIMITS.pointsMax;

  /** @param {Partial<Sketch>} change @param {number} nextSelected */
  function step(change, nextSelected) {
    const sketch = pick(form.values, SKETCHED);
    if (!isEqual({ ...sketch, ...change }, sketch)) setHistory([...history, { sketch, selected }]);
    form.update((values) => ({ ...values, ...change }));
    select(nextSelected);
  }

  /** @param {number} index @param {number} removed @param {Pin[]} added */
  function spliced(index, removed, ...added) {
    const points = [...corners];
    points.splice(
      index,
      removed,
      ...added.map(({ lat, lng }) => /** @type {[number, number]} */ ([lat, lng])),
    );
    return { points };
  }

  /** @param {number} index @param {Pin} pin */
  const move = (index, pin) =>
    shape === 'circle'
      ? step({ centerLat: pin.lat, centerLng: pin.lng }, 0)
      : step(spliced(index, 1, pin), index);

  return {
    points,
    selected,
    isFull,
    canUndo: history.length > 0,
    select,
    move,
    setShape: (/** @type {Sketch['shape']} */ other) => step({ shape: other }, Infinity),
    remove: () => step(spliced(selected, 1), Math.max(0, selected - 1)),

    /** A corner goes on the edge that was tapped, or else after the selected one. @param {Pin} pin @param {number | null} [edge] */
    add(pin, edge) {
      const index = (edge ?? selected) + 1;
      if (shape === 'circle') move(0, pin);
      else if (!isFull) step(spliced(index, 0, pin), index);
    },

    undo() {
      const last = history[history.length - 1];
      form.update((values) => ({ ...values, ...last.sketch }));
      select(last.selected);
      setHistory(history.slice(0, -1));
    },
  };
}
