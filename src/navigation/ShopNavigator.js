import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Navigation, STACK_PROPS, TAB_PROPS } from '@kit/frame/Navigation';
import { Stack } from '@kit/Stack';
import { useWords } from '../i18n/useWords';
import { ArrivalNotice, LinkNotice, OutcomeNotices } from './Announcements';
import { linking } from './linking';
import { SCREEN_COMPONENTS, TAB_COMPONENTS, usePreloadedScreens } from './screenComponents';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();
const Root = createStackNavigator();

/**
 * Another order or product is another screen, never new parameters for a form in use.
 * @param {{ params?: { id?: string } }} route
 */
const byId = ({ params }) => params?.id ?? 'new';

function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} {...TAB_PROPS}>
      {Object.entries(TAB_COMPONENTS).map(([name, component]) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}

/** A component of its own, so that a change of the link redraws no navigator. */
function Preloader() {
  usePreloadedScreens();
  return null;
}

export function ShopNavigator() {
  const { t } = useWords();
  const navigation = /** @type {typeof useNavigationContainerRef<import('../screens/routes').Routes>} */ (
    useNavigationContainerRef
  )();
  return (
    <Stack grow>
      <LinkNotice />
      <OutcomeNotices />
      <Stack grow>
        <Navigation ref={navigation} linking={linking} title={t('app.name')}>
          <Root.Navigator {...STACK_PROPS}>
            <Root.Screen name="Tabs" component={Tabs} />
            {Object.entries(SCREEN_COMPONENTS).map(([name, component]) => (
              <Root.Screen key={name} name={name} component={component} getId={byId} />
            ))}
          </Root.Navigator>
        </Navigation>
        <ArrivalNotice navigation={navigation} />
      </Stack>
      <Preloader />
    </Stack>
  );
}
