// The map with its controls. It is heavy, so load it with `lazyMap`.
import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../Button';
import { useDirection } from '../Direction';
import { useLocked } from '../FormState';
import { Notice } from '../Notice';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { textUnit } from '../textUnit';
import { radius, space, themed, useColors, useDark } from '../theme';
import { Unavailable } from './lazyMap';
import MapPage from './MapPage';

/** @import { Credit, Drawing, Frame, MapEvents, Place, Point, Shape, Tiles } from './scene' */

const STREET_ZOOM = 16;

/** @type {import('expo/dom').DOMProps} */
const WEB_VIEW = {
  useExpoDOMWebView: false,
  style: { flex: 1 },
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
  // On Android, a drag on the map would otherwise scroll the form around it.
  nestedScrollEnabled: true,
};

const useStyles = themed((colors) => ({
  whole: { flex: 1 },
  untouched: { pointerEvents: 'none' },
  controls: { ...StyleSheet.absoluteFill, padding: space.sm, gap: space.sm, pointerEvents: 'box-none' },
  top: { alignItems: 'flex-start', pointerEvents: 'box-none' },
  atEnd: { marginStart: 'auto' },
  raised: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  zoom: { position: 'absolute', bottom: space.sm },
  // The scale bar is on the left in every language, so the zoom buttons are on the right.
  ltr: { end: space.sm },
  rtl: { start: space.sm },
  caption: { backgroundColor: colors.group, paddingHorizontal: space.xs },
  links: { justifyContent: 'center', rowGap: 0, minHeight: 18 },
  link: { fontSize: textUnit(11) },
  tiny: { fontSize: 8, lineHeight: 9 },
}));

/** @param {{ credits: Credit[] }} props */
function Credits({ credits }) {
  const styles = useStyles();
  return (
    <Row wrap gap="xs" style={[styles.caption, styles.links]}>
      {credits.map(({ name, url }) => (
        <Text
          key={name}
          size="caption"
          color="muted"
          typed
          style={styles.link}
          {...(url && { role: 'link', onPress: () => Linking.openURL(url) })}
        >
          {name}
        </Text>
      ))}
    </Row>
  );
}

/** A still map is small, and has room for one thing: that it has no tiles, or whose they are. @param {{ text: string, tiny: boolean }} props */
function Caption({ text, tiny }) {
  const styles = useStyles();
  return (
    <Text
      size="caption"
      color="muted"
      typed
      center
      style={[styles.caption, tiny ? styles.tiny : styles.link]}
    >
      {text}
    </Text>
  );
}

/**
 * @typedef {object} MapOptions
 * @property {string} label
 * @property {Record<'unavailable' | 'zoomIn' | 'zoomOut' | 'myPosition', string>} words
 * @property {Tiles | null | undefined} tiles Null where there are none, and undefined until that is known.
 * @property {Place[]} places Named when there are no tiles.
 * @property {Credit} placeCredit
 * @property {Frame} frame
 * @property {Point | null} [home] Marked with a star.
 * @property {Shape[]} [shapes]
 * @property {Drawing} [drawing]
 * @property {boolean} [still]
 * @property {() => Promise<{ position?: Point, refusal?: string }>} [locate] Asked only by a tap on "my position".
 */

/** It fills its box. @param {MapOptions & Partial<Omit<MapEvents, 'onTiles'>>} props */
export function MapView({
  label,
  words,
  tiles,
  places,
  placeCredit,
  frame,
  home = null,
  shapes = [],
  drawing,
  still = false,
  locate,
  ...events
}) {
  const styles = useStyles();
  const dark = useDark();
  const direction = useDirection();
  const [ready, setReady] = useState(false);
  const [tilesFail, setTilesFail] = useState(false);
  const [zoomSteps, setZoomSteps] = useState(0);
  const [located, setLocated] = useState(
    /** @type {{ asking?: boolean, position?: Point, refusal?: string, detour?: Frame }} */ ({}),
  );
  const blank = tiles === null || (tiles !== undefined && tilesFail);
  const credits = [...(tiles?.credits ?? []), ...(blank ? [placeCredit] : [])];

  async function centreOnDevice() {
    setLocated({ asking: true });
    const { position, refusal } = (await locate?.()) ?? {};
    const fallback = home ? { ...frame, figures: [{ points: [home] }] } : frame;
    const wanted = position
      ? { figures: [{ points: [position] }], maxZoom: blank ? frame.maxZoom : STREET_ZOOM }
      : fallback;
    setLocated({ position, refusal, detour: wanted });
  }

  /** @template {unknown[]} Given @param {((...given: Given) => void) | undefined} handler */
  const endingRefusal =
    (handler) =>
    (/** @type {Given} */ ...given) => {
      if (located.refusal) setLocated({});
      handler?.(...given);
    };

  /** @type {import('./scene').Scene} */
  const scene = {
    label,
    colors: useColors(),
    tiles: tiles ? { url: (dark && tiles.darkUrl) || tiles.url, inverted: dark && !tiles.darkUrl } : null,
    blank,
    places: blank ? places : [],
    home,
    position: located.position ?? null,
    shapes,
    drawing: drawing ?? null,
    frame,
    detour: located.detour ?? null,
    zoomSteps,
    still,
    locked: useLocked(),
  };

  /** @param {'plus' | 'minus'} icon @param {string} name @param {number} step */
  const zoomButton = (icon, name, step) => (
    <View style={styles.raised}>
      <IconButton
        icon={icon}
        label={name}
        color="ink"
        counts
        onPress={() => setZoomSteps((sum) => sum + step)}
      />
    </View>
  );

  return (
    <View style={[styles.whole, still && styles.untouched]}>
      <View style={styles.whole}>
        <MapPage
          dom={WEB_VIEW}
          scene={ready ? scene : null}
          onReady={() => setReady(true)}
          onTap={endingRefusal(events.onTap)}
          onDrag={endingRefusal(events.onDrag)}
          onSelect={endingRefusal(events.onSelect)}
          onTiles={setTilesFail}
        />
        {!still && (
          <View style={styles.controls}>
            <Row wrap style={styles.top}>
              {blank && <Unavailable text={words.unavailable} />}
              {locate && (
                <View style={[styles.raised, styles.atEnd]}>
                  <Button
                    kind="quiet"
                    small
                    icon="crosshair"
                    label={words.myPosition}
                    busy={located.asking}
                    onPress={centreOnDevice}
                  />
                </View>
              )}
            </Row>
            {located.refusal !== undefined && (
              <View style={styles.untouched}>
                <Notice tone="note" text={located.refusal} />
              </View>
            )}
            <Stack gap="xs" style={[styles.zoom, styles[direction]]}>
              {zoomButton('plus', words.zoomIn, 1)}
              {zoomButton('minus', words.zoomOut, -1)}
            </Stack>
          </View>
        )}
      </View>
      {still ? (
        <Caption
          text={
            blank ? words.unavailable : credits.map(({ name }) => name.replaceAll(' ', '\u00a0')).join(' ')
          }
          tiny={!blank}
        />
      ) : (
        <Credits credits={credits} />
      )}
    </View>
  );
}
