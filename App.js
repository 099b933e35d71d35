import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { KitRoot } from './components/KitRoot';
import { EntryNavigator } from './screens/EntryNavigator';
import { directionOf } from './src/i18n';
import { useWords } from './src/i18n/useWords';
import { ShopNavigator } from './src/navigation/ShopNavigator';
import { useAppSelector } from './src/state/hooks';
import { run } from './src/state/lifecycle';
import { createStore } from './src/state/store';

function Screens() {
  const { started, account } = useAppSelector((state) => state.session);
  if (!started) return null;
  return account?.profile.storeId ? <ShopNavigator /> : <EntryNavigator signedIn={account !== null} />;
}

export function App() {
  const [store] = useState(createStore);
  const { locale } = useWords().format;
  useEffect(() => run(store), [store]);

  return (
    <Provider store={store}>
      <KitRoot direction={directionOf(locale)}>
        <Screens />
      </KitRoot>
    </Provider>
  );
}
