import NativeSlider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import { Platform, StyleSheet } from 'react-native';
import { useDirection } from '../Direction';
import { useLocked } from '../FormState';
import { height, useColors } from '../theme';

const styles = StyleSheet.create({ slider: { flex: 1, height: height.touch } });

/**
 * @param {object} props
 * @param {string} props.label
 * @param {number} props.value
 * @param {string} props.valueText The value with its unit, for screen readers.
 * @param {number} props.min
 * @param {number} props.max
 * @param {number} props.step
 * @param {(value: number) => void} props.onChange
 */
export function Slider({ label, value, valueText, min, max, step, onChange }) {
  const colors = useColors();
  const locked = useLocked();
  const rtl = useDirection() === 'rtl';

  /** @param {KeyboardEvent} event */
  function onKeyDown(event) {
    const along = rtl ? -step : step;
    const change = {
      ArrowUp: step,
      ArrowDown: -step,
      ArrowRight: along,
      ArrowLeft: -along,
      Home: -max,
      End: max,
    }[event.key];
    if (change === undefined || locked) return;
    event.preventDefault();
    onChange(clamp(value + change, min, max));
  }

  // In a browser the library takes no keys, and measures a touch from the left in every language.
  const inBrowser = Platform.OS === 'web' && { tabIndex: /** @type {const} */ (0), onKeyDown, inverted: rtl };

  return (
    <NativeSlider
      {...inBrowser}
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      disabled={locked}
      onValueChange={onChange}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.primary}
      style={styles.slider}
    />
  );
}
