import { Button } from '@kit/Button';
import { Card } from '@kit/Card';
import { useConfirm } from '@kit/Confirm';
import { Header } from '@kit/Header';
import { Page } from '@kit/Page';
import { Screen } from '@kit/Screen';
import { Detail } from '@shop/Detail';
import { LanguageChoice } from '@shop/LanguageChoice';
import { Pending } from '@shop/Pending';
import { useWords } from '../../i18n/useWords';
import { useAppDispatch, useOnline, useProfile } from '../../state/hooks';
import { chooseLanguage } from '../../state/language';
import { signedOut } from '../../state/session';
import { useStore } from '../../state/views';

/** @param {import('../routes').TabProps} props */
export function MoreScreen({ navigation }) {
  const { t, format } = useWords();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const profile = useProfile();
  const { store, failure, refetch } = useStore();

  async function signOut() {
    const question = {
      title: t('more.signOutTitle'),
      message: t('more.signOutMessage'),
      yes: t('more.signOut'),
      no: t('common.cancel'),
      danger: true,
    };
    if (await confirm(question)) dispatch(signedOut({ expired: false }));
  }

  return (
    <Screen inTabs header={<Header title={t('more.title')} />}>
      <Page>
        <Card title={t('more.store')}>
          {store ? (
            <>
              <Detail icon="home" label={t(`store.types.${store.businessType}`)} value={store.name} />
              <Detail icon="phone" label={t('store.phone')} value={format.phone(store.phone)} />
              <Detail icon="map-pin" label={t('store.address')} value={store.address} />
              <Button
                kind="secondary"
                icon="edit-2"
                label={t('more.edit')}
                disabled={!online}
                onPress={() => navigation.navigate('StoreEdit')}
              />
            </>
          ) : (
            <Pending failure={failure} onRetry={refetch} />
          )}
        </Card>
        <Card title={t('common.language')}>
          <LanguageChoice onChoose={(locale) => dispatch(chooseLanguage(locale))} />
        </Card>
        <Card title={t('more.account')}>
          {profile && <Detail icon="user" label={profile.displayName} value={profile.email} />}
          <Button kind="danger" icon="log-out" label={t('more.signOut')} onPress={signOut} />
        </Card>
      </Page>
    </Screen>
  );
}
