// A stack whose first screen, the tabs, is drawn apart from the rest. React Navigation's own makes every screen but
// the last inert, and a list beside its detail must stay in use. Both layouts are one tree with different styles, so
// turning a tablet unmounts nothing.
import {
  StackRouter,
  ThemeProvider,
  createNavigatorFactory,
  useNavigationBuilder,
  useTheme,
} from '@react-navigation/native';
import { StackView } from '@react-navigation/stack';
import clamp from 'lodash/clamp';
import { useMemo } from 'react';
import { Platform, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useDirection } from '@kit/Direction';
import { EmptyState } from '@kit/EmptyState';
import { HiddenWhenAway, STACK_PROPS } from '@kit/frame/Navigation';
import { usePaneFocus } from '@kit/frame/usePaneFocus';
import { useWide } from '@kit/frame/wide';
import { height, themed, width } from '@kit/theme';
import { useWords } from '../i18n/useWords';
import { TABS } from '../screens/routes';
import { OpenProvider } from '../screens/useOpenId';
import { screenNamed, tabOf, withPanes } from './panes';
import { Rail } from './Rail';

/** @import { ReactNode } from 'react' */
/** @import { StackNavigationEventMap, StackNavigationOptions } from '@react-navigation/stack' */
/** @import { State } from './panes' */
/** @import { Tab } from '../screens/routes' */
/** @typedef {import('@react-navigation/native').StackActionHelpers<import('@react-navigation/native').ParamListBase>} Actions */

const LIST_SHARE = 0.35;

const useStackBuilder =
  /** @type {typeof useNavigationBuilder<State, {}, Actions, StackNavigationOptions, StackNavigationEventMap>} */ (
    useNavigationBuilder
  );

const useStyles = themed((colors) => ({
  frame: { flex: 1, flexDirection: 'row' },
  panes: { flex: 1 },
  list: { height: '100%' },
  divided: { borderEndWidth: 1, borderColor: colors.line },
  stack: { ...StyleSheet.absoluteFill, overflow: 'hidden', outlineStyle: 'solid', outlineWidth: 0 },
  // On a phone the last screen may still be sliding away. In a browser its children would go on taking clicks.
  unused: Platform.select({ web: { zIndex: -1 }, default: { pointerEvents: 'none' } }),
  band: { height: height.header, backgroundColor: colors.header },
  nothing: { flex: 1, justifyContent: 'center', backgroundColor: colors.group },
}));

/** @param {{ tab: Tab }} props */
function NothingOpen({ tab: { icon, beside } }) {
  const { t } = useWords();
  const styles = useStyles();
  if (!beside) return null;
  return (
    <>
      <View style={styles.band} />
      <View style={styles.nothing}>
        <EmptyState icon={icon} title={t(`beside.titles.${beside}`)} hint={t(`beside.hints.${beside}`)} />
      </View>
    </>
  );
}

/** Lets the tabs show through the stack. Each screen has a ground of its own. @param {{ children: ReactNode }} props */
function SeeThrough({ children }) {
  const theme = useTheme();
  const clear = useMemo(
    () => ({ ...theme, colors: { ...theme.colors, background: 'transparent' } }),
    [theme],
  );
  return <ThemeProvider value={clear}>{children}</ThemeProvider>;
}

/** @param {{ children: ReactNode }} props */
function PaneNavigator({ children }) {
  const styles = useStyles();
  const direction = useDirection();
  const wide = useWide();
  const listWidth = clamp(Math.round(useWindowDimensions().width * LIST_SHARE), width.list, width.widestList);
  const { state, descriptors, describe, navigation, render } = useStackBuilder(StackRouter, {
    children,
    screenOptions: STACK_PROPS.screenOptions,
    UNSTABLE_router: withPanes,
  });

  const [tabs, ...opened] = state.routes;
  const tab = tabOf(state);
  const whole = opened.some(({ name }) => screenNamed(name).whole);
  const divided = wide && 'beside' in TABS[tab];
  const split = divided && !whole;
  const covered = opened.length > 0 && !split;
  const open = split
    ? (opened.findLast(({ name }) => screenNamed(name).under === tab) ?? opened[0])
    : undefined;
  const stackPane = usePaneFocus(opened.at(-1)?.key);

  const inStack = {
    ...descriptors,
    [tabs.key]: {
      ...descriptors[tabs.key],
      render: () => (split && opened.length === 0 ? <NothingOpen tab={TABS[tab]} /> : <View />),
    },
  };

  return render(
    <View style={styles.frame}>
      {wide && <Rail navigation={navigation} current={whole ? undefined : tab} />}
      <View style={styles.panes}>
        <View style={[styles.list, divided && [styles.divided, { width: listWidth }]]}>
          <OpenProvider value={open}>
            <HiddenWhenAway away={covered}>{descriptors[tabs.key].render()}</HiddenWhenAway>
          </OpenProvider>
        </View>
        <View
          {...stackPane}
          style={[styles.stack, { start: split ? listWidth : 0 }, !split && !covered && styles.unused]}
        >
          <SeeThrough>
            <StackView
              direction={direction}
              state={state}
              descriptors={inStack}
              describe={describe}
              navigation={navigation}
            />
          </SeeThrough>
        </View>
      </View>
    </View>,
  );
}

export const createPaneNavigator =
  /** @type {typeof import('@react-navigation/stack').createStackNavigator} */ (
    createNavigatorFactory(PaneNavigator)
  );
