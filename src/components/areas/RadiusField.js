import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Box } from '@kit/fields/Box';
import { FieldError } from '@kit/fields/Field';
import { Input } from '@kit/fields/Input';
import { Slider } from '@kit/fields/Slider';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { space } from '@kit/theme';
import { formatRadius, parseRadius } from '../../../utils/forms/areaForm.js';
import { LIMITS } from '../../../utils/limits.js';
import { useWords } from '../../i18n/useWords';

const { radiusKmMin: MIN, radiusKmMax: MAX } = LIMITS;

const styles = StyleSheet.create({
  box: { width: 108, paddingEnd: space.md },
  input: { paddingHorizontal: 0, textAlign: 'center' },
  slider: { flex: 1, flexDirection: 'row' },
});

/** The radius to draw: while the text holds none, the last that it did. @param {string} typed */
export function useDrawnRadius(typed) {
  const { value } = parseRadius(typed);
  const [last, setLast] = useState(value ?? MIN);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}

/** @param {{ form: import('./useAreaForm').AreaForm, km: number }} props */
export function RadiusField({ form, km }) {
  const { t, format } = useWords();
  const { error, onChange, ...input } = form.field('radiusKm');
  const write = (/** @type {number} */ radius) => formatRadius(radius, format.locale);
  // A change made elsewhere is told once, for the whole outline.
  const invalid = error !== undefined && parseRadius(input.value).code !== undefined;

  return (
    <Stack gap="xs">
      <Row gap="md">
        <Text size="small" color="muted" flex="fixed">
          {t('areas.radius')}
        </Text>
        <View style={styles.slider}>
          <Slider
            label={t('areas.radiusSlider')}
            value={km}
            valueText={`${write(km)} ${t('areas.km')}`}
            min={MIN}
            max={MAX}
            step={0.5}
            onChange={(radius) => onChange(write(radius))}
          />
        </View>
        <Box invalid={invalid} style={styles.box}>
          <Input
            {...input}
            aria-label={t('areas.radius')}
            aria-invalid={invalid}
            inputMode="decimal"
            selectTextOnFocus
            onChangeText={onChange}
            style={styles.input}
          />
          <Text size="small" color="muted" flex="fixed">
            {t('areas.km')}
          </Text>
        </Box>
      </Row>
      <FieldError
        error={invalid ? t('areas.radiusRange', { min: write(MIN), max: write(MAX) }) : undefined}
      />
    </Stack>
  );
}
