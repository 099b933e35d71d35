import { createStackNavigator } from '@react-navigation/stack';
import { Navigation, STACK_PROPS } from '@kit/frame/Navigation';
import { useWords } from '../src/i18n/useWords';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { StoreSetupScreen } from './StoreSetupScreen';

/** @typedef {{ SignIn: { email?: string } | undefined, SignUp: undefined, StoreSetup: undefined }} EntryRoutes */
/**
 * @template {keyof EntryRoutes} Name
 * @typedef {import('@react-navigation/stack').StackScreenProps<EntryRoutes, Name>} EntryProps
 */

const Entry = /** @type {typeof createStackNavigator<EntryRoutes>} */ (createStackNavigator)();

/** @type {import('@react-navigation/native').LinkingOptions<EntryRoutes>} */
const linking = {
  prefixes: [],
  config: { screens: { SignIn: 'sign-in', SignUp: 'sign-up', StoreSetup: 'setup' } },
};

/** The way in, up to the moment that the owner has a store. @param {{ signedIn: boolean }} props */
export function EntryNavigator({ signedIn }) {
  const { t } = useWords();
  return (
    <Navigation linking={linking} title={t('app.name')}>
      <Entry.Navigator {...STACK_PROPS}>
        {signedIn ? (
          <Entry.Screen name="StoreSetup" component={StoreSetupScreen} />
        ) : (
          <>
            <Entry.Screen name="SignIn" component={SignInScreen} />
            <Entry.Screen name="SignUp" component={SignUpScreen} />
          </>
        )}
      </Entry.Navigator>
    </Navigation>
  );
}
