import { Platform, StyleSheet, View } from 'react-native';
import { useDirection } from '../Direction';
import { Tap } from '../Tap';
import { radius } from '../theme';

const styles = StyleSheet.create({
  targets: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  target: { flex: 1, minWidth: 0, borderRadius: radius.small },
});

/**
 * A target over each bar, as high as the chart. They are one stop for the Tab key, and the arrows move among them.
 * @param {{ label: string, bars: import('./BarChart').Bar[], chosen: number, onChoose: (index: number) => void }} props
 */
export function BarTargets({ label, bars, chosen, onChoose }) {
  const rightwards = useDirection() === 'rtl' ? -1 : 1;

  /** @param {import('react').KeyboardEvent<HTMLElement>} event */
  function onKeyDown(event) {
    const wanted = {
      ArrowRight: chosen + rightwards,
      ArrowLeft: chosen - rightwards,
      ArrowDown: chosen + 1,
      ArrowUp: chosen - 1,
      Home: 0,
      End: bars.length - 1,
    }[event.key];
    // With Alt, an arrow is the browser's Back or Forward.
    if (wanted === undefined || event.altKey) return;
    event.preventDefault();
    const index = (wanted + bars.length) % bars.length;
    onChoose(index);
    /** @type {HTMLElement} */ (event.currentTarget.children[index]).focus();
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.targets}
      {...(Platform.OS === 'web' && { onKeyDown })}
    >
      {bars.map(({ key, name, reading }, index) => (
        <Tap
          key={key}
          role="radio"
          aria-label={`${name}: ${reading}`}
          aria-checked={index === chosen}
          {...(Platform.OS === 'web' && { tabIndex: index === chosen ? 0 : -1 })}
          counts
          onPress={() => onChoose(index)}
          style={styles.target}
        />
      ))}
    </View>
  );
}
