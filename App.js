import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { KitRoot } from '@kit/frame/KitRoot';
import { EntryNavigator } from './screens/EntryNavigator';
import { directionOf } from './src/i18n';
import { useWords } from './src/i18n/useWords';
import { ShopNavigator } from './src/navigation/ShopNavigator';
import { useAppSelector } from './src/state/hooks';
import { run } from './src/state/lifecycle';
import { createStore } from './src/state/store';

function Screens() {
  const { locale } = useWords().format;
  const { started, account } = useAppSelector((state) => state.session);
  if (!started) return null;
  return (
    // The key closes any dialog of a session along with it.
    <KitRoot key={account?.profile.id} direction={directionOf(locale)}>
      {account?.profile.storeId ? <ShopNavigator /> : <EntryNavigator signedIn={account !== null} />}
    </KitRoot>
  );
}

export function App() {
  const [store] = useState(createStore);
  useEffect(() => run(store), [store]);
  return (
    <Provider store={store}>
      <Screens />
    </Provider>
  );
}
