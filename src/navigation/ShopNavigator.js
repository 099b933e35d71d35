import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationContainerRef } from '@react-navigation/native';
import { STACK_PROPS, TAB_PROPS } from '@kit/frame/Navigation';
import { SCREENS, TABS } from '../screens/routes';
import { linking } from './linking';
import { createPaneNavigator } from './PaneNavigator';
import { getStackFromPath } from './panes';
import { byId, screensOf } from './screenComponents';
import { TabBar } from './TabBar';
import { WaitingFrame } from './WaitingFrame';

const Tab = createBottomTabNavigator();
const Root = createPaneNavigator();

const LISTS = screensOf(TABS);
const DETAILS = screensOf(SCREENS);
const ALL = [...LISTS, ...DETAILS];
const LINKING = { ...linking, getStateFromPath: getStackFromPath };

function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} {...TAB_PROPS}>
      {LISTS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

export function ShopNavigator() {
  const navigation = /** @type {typeof useNavigationContainerRef<import('../screens/routes').Routes>} */ (
    useNavigationContainerRef
  )();
  return (
    <WaitingFrame navigation={navigation} linking={LINKING} screens={ALL}>
      <Root.Navigator>
        <Root.Screen name="Tabs" component={Tabs} />
        {DETAILS.map(({ name, component }) => (
          <Root.Screen
            key={name}
            name={name}
            component={component}
            getId={byId}
            layout={STACK_PROPS.screenLayout}
          />
        ))}
      </Root.Navigator>
    </WaitingFrame>
  );
}
