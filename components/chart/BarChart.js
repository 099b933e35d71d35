import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { IconButton } from '../Button';
import { useDirection } from '../Direction';
import { OneLine } from '../OneLine';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { radius, space, useColors } from '../theme';
import { useWidth } from '../useWidth';
import { BarTargets } from './BarTargets';
import { barBoxes, outlineOf, placeLabels } from './geometry';
import { useWidest } from './useWidest';

/**
 * @typedef {object} Bar
 * @property {string} key
 * @property {number} value
 * @property {string} tick Stands under it, where there is room.
 * @property {string} figure Stands over it, where there is room for every bar's.
 * @property {string} name What it stands for, in full.
 * @property {string} reading Its value, in full.
 */

const ON_PAGE = /** @type {const} */ ({
  bar: 'bar',
  chosen: 'primary',
  ground: 'group',
  ink: 'ink',
  muted: 'muted',
});
const ON_HEADER = /** @type {const} */ ({
  bar: 'barOnHeader',
  chosen: 'onHeader',
  ground: 'headerWell',
  ink: 'onHeader',
  muted: 'mutedOnHeader',
});

const styles = StyleSheet.create({
  reading: { marginBottom: space.xs, paddingVertical: 2, borderRadius: radius.card },
  ticks: { marginTop: space.xs },
  label: { position: 'absolute' },
});

/** Keeps the height of a line of labels, which place themselves. */
const LabelRoom = () => <Text size="caption">{'\u00a0'}</Text>;

/**
 * Bars in the reading direction. One is chosen, at first the highest, and is read out above them. The arrows beside
 * that reading reach a bar that is narrower than a thumb.
 * @param {object} props
 * @param {string} props.label
 * @param {Bar[]} props.bars At least one.
 * @param {number} props.height Of the highest bar.
 * @param {{ previous: string, next: string }} props.stepLabels
 * @param {'first' | 'last'} [props.anchor] The bar whose tick is never left out.
 * @param {boolean} [props.onHeader]
 */
export function BarChart({ label, bars, height, stepLabels, anchor = 'first', onHeader }) {
  const colors = useColors();
  const look = onHeader ? ON_HEADER : ON_PAGE;
  const mirrored = useDirection() === 'rtl';
  const [width, measure] = useWidth();
  const [tickWidth, tickRuler] = useWidest(
    bars.map(({ tick }) => tick),
    'caption',
  );
  const [figureWidth, figureRuler] = useWidest(
    bars.map(({ figure }) => figure),
    'caption',
  );

  const values = bars.map(({ value }) => value);
  const [chosenKey, setChosenKey] = useState('');
  const found = bars.findIndex(({ key }) => key === chosenKey);
  const chosen = found < 0 ? values.indexOf(Math.max(...values)) : found;
  const choose = (/** @type {number} */ index) => setChosenKey(bars[(index + bars.length) % bars.length].key);

  const boxes = width > 0 ? barBoxes(values, { width, height, mirrored }) : [];
  const slot = width / bars.length;
  const line = { count: bars.length, width, anchor: anchor === 'first' ? 0 : bars.length - 1 };
  const ticks = width > 0 && tickWidth > 0 ? placeLabels({ ...line, labelWidth: tickWidth }) : [];
  const hasFigures = figureWidth > 0 && figureWidth + 2 <= slot;

  /** @param {number} index @param {string} text @param {import('react-native').TextStyle} place */
  const labelOf = (index, text, place) => (
    <Text
      key={bars[index].key}
      size="caption"
      center
      strong={index === chosen}
      color={index === chosen ? look.ink : look.muted}
      style={[styles.label, place]}
    >
      {text}
    </Text>
  );

  /** @param {1 | -1} by @param {'chevron-left' | 'chevron-right'} icon @param {string} name */
  const step = (by, icon, name) => (
    <IconButton icon={icon} label={name} color={look.ink} counts onPress={() => choose(chosen + by)} />
  );

  return (
    <View>
      <Row gap="xs" style={[styles.reading, { backgroundColor: colors[look.ground] }]}>
        {step(-1, 'chevron-left', stepLabels.previous)}
        {/* It never wraps, so the bars stay under the finger from one reading to the next. */}
        <Stack grow aria-live="polite" accessible>
          <OneLine center>
            <Text size="caption" color={look.muted}>
              {bars[chosen].name}
            </Text>
          </OneLine>
          <OneLine center>
            <Text size="small" strong color={look.ink}>
              {bars[chosen].reading}
            </Text>
          </OneLine>
        </Stack>
        {step(1, 'chevron-right', stepLabels.next)}
      </Row>
      <View onLayout={measure}>
        <View aria-hidden>
          {tickRuler}
          {figureRuler}
          <LabelRoom />
          <View style={{ height }}>
            {width > 0 && (
              <Svg width={width} height={height}>
                <Rect
                  {...boxes[chosen]}
                  y={0}
                  height={height}
                  rx={radius.small / 2}
                  fill={colors[look.ground]}
                />
                {boxes.map((box, index) => (
                  <Path
                    key={bars[index].key}
                    d={outlineOf(box)}
                    fill={colors[index === chosen ? look.chosen : look.bar]}
                    opacity={values[index] > 0 || index === chosen ? 1 : 0.7}
                  />
                ))}
              </Svg>
            )}
            {hasFigures &&
              boxes.map((box, index) =>
                labelOf(index, bars[index].figure, {
                  start: index * slot,
                  width: slot,
                  bottom: box.height + 1,
                }),
              )}
          </View>
          <View style={styles.ticks}>
            <LabelRoom />
            {ticks.map(({ index, start }) => labelOf(index, bars[index].tick, { start, width: tickWidth }))}
          </View>
        </View>
        <BarTargets label={label} bars={bars} chosen={chosen} onChoose={choose} />
      </View>
    </View>
  );
}
