import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Navigation, STACK_PROPS, TAB_PROPS } from '@kit/Navigation';
import { Stack } from '@kit/Stack';
import { useWords } from '../i18n/useWords';
import { MoreScreen } from '../screens/more/MoreScreen';
import { ManualOrderScreen } from '../screens/orders/ManualOrderScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { ProductEditScreen } from '../screens/products/ProductEditScreen';
import { ProductsScreen } from '../screens/products/ProductsScreen';
import { StockAdjustScreen } from '../screens/products/StockAdjustScreen';
import { ArrivalNotice, OfflineNotice } from './Announcements';
import { linking } from './linking';
import { TabBar } from './TabBar';

/** @import { Routes, TabRoutes } from '../screens/routes' */

const Tab = /** @type {typeof createBottomTabNavigator<TabRoutes>} */ (createBottomTabNavigator)();
const Root = /** @type {typeof createStackNavigator<Routes>} */ (createStackNavigator)();

/**
 * Another order or product is another screen, never new parameters for a form in use.
 * @param {{ params?: { id?: string } }} route
 */
const byId = ({ params }) => params?.id ?? 'new';

function Tabs() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} {...TAB_PROPS}>
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Products" component={ProductsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}

export function ShopNavigator() {
  const { t } = useWords();
  const navigation = /** @type {typeof useNavigationContainerRef<Routes>} */ (useNavigationContainerRef)();
  return (
    <Stack grow>
      <OfflineNotice />
      <Stack grow>
        <Navigation ref={navigation} linking={linking} title={t('app.name')}>
          <Root.Navigator {...STACK_PROPS}>
            <Root.Screen name="Tabs" component={Tabs} />
            <Root.Screen name="OrderDetail" component={OrderDetailScreen} getId={byId} />
            <Root.Screen name="ManualOrder" component={ManualOrderScreen} />
            <Root.Screen name="ProductEdit" component={ProductEditScreen} getId={byId} />
            <Root.Screen name="StockAdjust" component={StockAdjustScreen} getId={byId} />
          </Root.Navigator>
        </Navigation>
        <ArrivalNotice onOpen={(id) => navigation.navigate('OrderDetail', { id })} />
      </Stack>
    </Stack>
  );
}
