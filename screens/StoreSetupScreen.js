import { Header } from '@kit/frame/Header';
import { Screen } from '@kit/frame/Screen';
import { downloaded } from '@shop/downloaded';
import { Pending } from '@shop/Pending';
import { useWords } from '../src/i18n/useWords';
import { useOnline } from '../src/state/hooks';

/** @param {Parameters<typeof Pending>[0]} props */
function Waiting(props) {
  const { t } = useWords();
  return (
    <Screen header={<Header title={t('app.name')} />}>
      <Pending {...props} />
    </Screen>
  );
}

const { Downloaded } = downloaded(async () => (await import('./setup/StoreSetup')).StoreSetup, Waiting);

/** An owner sees it once, so its code stays out of the first download. */
export const StoreSetupScreen = () => <Downloaded online={useOnline()} />;
