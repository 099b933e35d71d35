'use dom';
// The Leaflet page. Expo runs it in a WebView on phones, and inline in a browser.
import { useEffect, useEffectEvent, useRef } from 'react';
import { createMap } from './createMap';
import { pageStyle } from './pageStyle';

/** @param {{ scene: import('./scene').Scene, dom?: import('expo/dom').DOMProps } & import('./scene').MapEvents} props */
export default function MapPage({ scene, onTap, onDrag, onSelect, onTiles }) {
  const element = useRef(/** @type {HTMLDivElement | null} */ (null));
  const map = useRef(/** @type {ReturnType<typeof createMap> | null} */ (null));
  const events = useEffectEvent(() => ({ onTap, onDrag, onSelect, onTiles }));
  const create = useEffectEvent(() => element.current && createMap(element.current, scene, () => events()));

  useEffect(() => {
    map.current = create();
    return () => map.current?.remove();
  }, []);
  useEffect(() => map.current?.update(scene), [scene]);

  return (
    <>
      <style>{pageStyle(scene.colors)}</style>
      <div
        ref={element}
        className="map"
        dir="ltr"
        role={scene.still ? 'img' : 'application'}
        aria-label={scene.label}
      />
    </>
  );
}
