import { View } from 'react-native';
import { useWide } from '@kit/frame/wide';
import { Icon } from '@kit/Icon';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { column, height, radius, space, themed } from '@kit/theme';
import { useWords } from '../i18n/useWords';
import { TABS } from '../screens/routes';
import { TabBadge } from './TabBadge';

const useStyles = themed((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, minHeight: height.tabs, alignItems: 'center', paddingVertical: space.xs },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.round },
  current: { backgroundColor: colors.successGround },
}));

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
export function TabBar({ state, navigation, insets }) {
  const { t } = useWords();
  const styles = useStyles();
  if (useWide()) return null;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const { icon, title } = TABS[/** @type {keyof typeof TABS} */ (name)];
          const current = index === state.index;
          return (
            <Tap
              key={key}
              role="tab"
              aria-selected={current}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              style={styles.tab}
            >
              <View style={[styles.pill, current && styles.current]}>
                <Icon name={icon} size={20} color={current ? 'success' : 'muted'} />
              </View>
              <Text size="caption" center strong={current} color={current ? 'success' : 'muted'}>
                {t(title)}
              </Text>
              <TabBadge tab={name} />
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
