import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, useBoxStyles } from './Field';
import { Input } from './Input';
import { Text } from './Text';
import { space } from './theme';

const styles = StyleSheet.create({ unit: { paddingEnd: space.md } });

/**
 * @typedef {import('./Field').FieldProps & Omit<import('./Input').InputProps, 'onChange'> & {
 *   onChange: (text: string) => void,
 *   unit?: string,
 *   accessory?: import('react').ReactNode,
 * }} TextFieldProps
 */

/** @param {TextFieldProps} props */
export function TextField({ label, hint, error, unit, accessory, onChange, onBlur, ...props }) {
  const box = useBoxStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[box.box, focused && box.focused, Boolean(error) && box.invalid]}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...props}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {unit !== undefined && (
          <View style={styles.unit}>
            <Text color="muted">{unit}</Text>
          </View>
        )}
        {accessory}
      </View>
    </Field>
  );
}
