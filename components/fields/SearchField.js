import { StyleSheet } from 'react-native';
import { Box } from './Box';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Input } from './Input';
import { height, space } from '../theme';

const styles = StyleSheet.create({ search: { minHeight: height.touch, paddingStart: space.md } });

/**
 * @param {{ label: string, clearLabel: string, value: string, maxLength: number, autoFocus?: boolean, onChange: (text: string) => void }} props
 */
export function SearchField({ label, clearLabel, value, maxLength, autoFocus, onChange }) {
  return (
    <Box style={styles.search}>
      <Icon name="search" color="muted" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={maxLength}
        autoFocus={autoFocus}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && <IconButton icon="x" label={clearLabel} onPress={() => onChange('')} />}
    </Box>
  );
}
