import clamp from 'lodash/clamp';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@kit/Button';
import { Choice } from '@kit/fields/Choice';
import { FieldError } from '@kit/fields/Field';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { height, space } from '@kit/theme';
import { drawingFault } from '../../../utils/forms/areaForm.js';
import { LIMITS } from '../../../utils/limits.js';
import { useWords } from '../../i18n/useWords';
import { PointRow } from '../places/PointRow';
import { ShopMap } from '../places/ShopMap';
import { useFocus } from '../places/useFocus';
import { RadiusField, useDrawnRadius } from './RadiusField';
import { useDrawing } from './useDrawing';

/** @import { Area, Pin } from '../../../utils/types.js' */

/** What the rest of the editor takes of the window. The map has what is left. */
const AROUND_THE_MAP = 380;

const styles = StyleSheet.create({
  // It runs to the page's edges.
  whole: { marginTop: -space.sm, marginBottom: -space.sm },
  map: { marginHorizontal: -space.md },
  shapes: { flexGrow: 1, maxWidth: '100%' },
});

/**
 * An area's circle or polygon, drawn on the map or typed.
 * @param {object} props
 * @param {import('./useAreaForm').AreaForm} props.form
 * @param {import('../../state/views/useMapSetting').MapSetting} props.setting
 * @param {Area[]} props.others
 */
export function OutlineField({ form, setting, others }) {
  const { t } = useWords();
  const { shape, radiusKm } = form.values;
  const isCircle = shape === 'circle';
  const drawing = useDrawing(form);
  const { points, selected, isFull } = drawing;
  const point = points[selected] ?? null;
  const km = useDrawnRadius(radiusKm);
  const { focus, goTo } = useFocus(form.base ? [form.base] : []);
  const room = useWindowDimensions().height - AROUND_THE_MAP - (isCircle ? height.button : 0);

  const fault = drawingFault(form.values);
  // An outline that is only unfinished is no mistake until Save.
  const shownFault = fault === 'crosses' || form.attempts > 0 ? fault : undefined;
  const error = shownFault
    ? t(`areas.faults.${shownFault}`)
    : (form.errorAt('shape') ?? form.errorAt(isCircle ? 'centerLat' : 'points'));

  function pointName() {
    if (isCircle) return t('areas.centre');
    if (!point) return t('areas.point', { number: 1 });
    return t('areas.pointOf', { number: selected + 1, total: points.length });
  }

  const adding = { label: t(isCircle ? 'areas.placeCentre' : 'areas.addPoint'), onPlace: drawing.add };
  const moving = {
    label: t('areas.movePoint'),
    onPlace: (/** @type {Pin} */ pin) => drawing.move(selected, pin),
  };

  return (
    <Stack gap="xs" style={styles.whole}>
      <Row wrap gap="xs">
        <Stack style={styles.shapes}>
          <Choice
            label={t('areas.shape')}
            value={shape}
            options={[
              { value: 'circle', label: t('areas.shapes.circle'), icon: 'circle' },
              { value: 'polygon', label: t('areas.shapes.polygon'), icon: 'hexagon' },
            ]}
            onChange={drawing.setShape}
          />
        </Stack>
        <Button
          kind="quiet"
          small
          counts
          icon="corner-up-left"
          label={t('areas.undo')}
          disabled={!drawing.canUndo}
          onPress={drawing.undo}
        />
      </Row>
      <ShopMap
        setting={setting}
        label={t('map.label')}
        areas={others}
        drawing={{
          kind: shape,
          points,
          names: points.map((_point, index) =>
            isCircle ? t('areas.centre') : t('areas.point', { number: index + 1 }),
          ),
          radiusKm: isCircle ? km : undefined,
          selected,
          faulty: shownFault === 'crosses' || shownFault === 'flat',
        }}
        {...focus}
        onTap={drawing.add}
        onDrag={drawing.move}
        onSelect={drawing.select}
        style={[styles.map, { height: clamp(room, 260, 560) }]}
      />
      <PointRow
        setting={setting}
        name={pointName()}
        point={point}
        hint={t(isCircle ? 'areas.tapForCentre' : 'areas.tapForPoints')}
        uses={[...(isFull ? [] : [adding]), ...(point && !isCircle ? [moving] : [])]}
        removal={isCircle ? undefined : { label: t('areas.removePoint'), onPress: drawing.remove }}
        onTown={goTo}
      />
      <FieldError error={error} />
      {isFull && (
        <Text size="small" color="muted" role="status">
          {t('areas.mostPoints', { limit: LIMITS.pointsMax })}
        </Text>
      )}
      {isCircle && <RadiusField form={form} km={km} />}
    </Stack>
  );
}
