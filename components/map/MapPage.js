'use dom';
// The Leaflet page. Expo runs it in a WebView on phones, and inline in a browser.
import { useEffect, useEffectEvent, useRef } from 'react';
import { createMap } from './createMap';
import { pageStyle } from './pageStyle';

/** @import { MapEvents, Scene } from './scene' */

/** @param {{ scene: Scene } & MapEvents} props */
function LeafletMap({ scene, ...handlers }) {
  const element = useRef(/** @type {HTMLDivElement | null} */ (null));
  const map = useRef(/** @type {ReturnType<typeof createMap> | null} */ (null));
  const events = useEffectEvent(() => handlers);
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

/**
 * It starts with no scene, and asks for one. react-native-webview pastes a page's first props into a script
 * unescaped, where a quotation mark in a name would break the page. Later props travel safely.
 * @param {{ scene: Scene | null, onReady: () => void, dom?: import('expo/dom').DOMProps } & MapEvents} props
 */
export default function MapPage({ scene, onReady, ...handlers }) {
  const ask = useEffectEvent(() => void onReady());
  useEffect(() => ask(), []);
  return scene && <LeafletMap scene={scene} {...handlers} />;
}
