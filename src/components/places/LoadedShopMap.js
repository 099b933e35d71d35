// Only `ShopMap` imports this, so that Leaflet, the towns and expo-location are one download of their own.
import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import { MapView } from '@kit/map/MapView';
import { TOWNS, findTowns, townOfAddress } from '../../../utils/places/towns.js';
import { useWords } from '../../i18n/useWords';
import { devicePosition } from '../../platform/position';
import { townName } from './townName';

/** @import { Area, Locale, Pin } from '../../../utils/types.js' */
/** @import { Drawing, Figure, MapEvents } from '@kit/map/scene' */

const TOWN_ZOOM = 12;
const PIN_ZOOM = 13;
const PREVIEW_ZOOM = 15;
const MAJOR_TOWNS = 27;
const GEONAMES = { name: '© GeoNames', url: 'https://www.geonames.org/' };

const placesIn = memoize((/** @type {Locale} */ locale) =>
  TOWNS.map((town, rank) => ({
    name: townName(town, locale),
    lat: town.lat,
    lng: town.lng,
    major: rank < MAJOR_TOWNS,
  })),
);

/** @param {Pick<Area, 'centerLat' | 'centerLng' | 'radiusKm' | 'points'>} area @returns {Figure} */
const figureOf = ({ centerLat, centerLng, radiusKm, points }) =>
  points
    ? { points: points.map(([lat, lng]) => ({ lat, lng })) }
    : { points: [{ lat: Number(centerLat), lng: Number(centerLng) }], radiusKm: Number(radiusKm) };

/**
 * @typedef {object} ShopMapOptions
 * @property {import('../../state/views/useMapSetting').MapSetting} setting
 * @property {string} label
 * @property {Area[]} [areas] Faint behind a drawing, and where they are inactive.
 * @property {Drawing} [drawing]
 * @property {(Pin | Area)[]} [show] The map moves whenever this changes. With none it shows the store.
 * @property {number} [turn] Changes to show the same thing again.
 * @property {boolean} [still]
 * @property {boolean} [withoutStore] The store's own pin is the one being placed.
 */
/** @typedef {ShopMapOptions & Partial<Omit<MapEvents, 'onTiles'>>} ShopMapProps */

/** @param {ShopMapProps} props */
export default function LoadedShopMap({ setting, areas = [], show = [], turn, withoutStore, ...map }) {
  const { t, format } = useWords();
  const { tiles, storePin, storeDetails } = setting;
  const storeTown = useMemo(
    () => findTowns(storeDetails.postalCode)[0] ?? townOfAddress(storeDetails.address) ?? TOWNS[0],
    [storeDetails],
  );

  const figures = (show.length > 0 ? show : [storePin ?? storeTown]).map((thing) =>
    'shape' in thing ? figureOf(thing) : { points: [{ lat: thing.lat, lng: thing.lng }] },
  );
  const closest =
    map.drawing?.kind === 'pin' || show.some((thing) => 'shape' in thing) ? PIN_ZOOM : TOWN_ZOOM;

  async function locate() {
    const position = await devicePosition();
    return typeof position === 'string' ? { refusal: t(`map.position.${position}`) } : { position };
  }

  return (
    <MapView
      {...map}
      words={{
        unavailable: t('map.unavailable'),
        zoomIn: t('map.zoomIn'),
        zoomOut: t('map.zoomOut'),
        myPosition: t('map.myPosition'),
      }}
      tiles={tiles}
      places={placesIn(format.locale)}
      placeCredit={GEONAMES}
      home={withoutStore ? null : storePin}
      shapes={areas.map((area) => ({
        ...figureOf(area),
        name: area.name,
        faint: Boolean(map.drawing) || !area.active,
      }))}
      frame={{ figures, maxZoom: map.still ? PREVIEW_ZOOM : closest, turn }}
      locate={map.drawing && locate}
    />
  );
}
