import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { useBoxStyles } from './Field';
import { Icon } from './Icon';
import { Input } from './Input';
import { height, space } from './theme';

const styles = StyleSheet.create({ search: { minHeight: height.touch, paddingStart: space.md } });

/** @param {{ label: string, clearLabel: string, value: string, maxLength: number, onChange: (text: string) => void }} props */
export function SearchField({ label, clearLabel, value, maxLength, onChange }) {
  const box = useBoxStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[box.box, styles.search, focused && box.focused]}>
      <Icon name="search" color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={maxLength}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && <IconButton icon="x" label={clearLabel} onPress={() => onChange('')} />}
    </View>
  );
}
