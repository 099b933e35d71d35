// What the owner's menu and the courier's have in common.
import { useState } from 'react';
import { Button } from '@kit/Button';
import { Divider } from '@kit/Card';
import { MenuRow } from '@kit/list/ListRow';
import { useConfirm } from '@kit/overlays/Confirm';
import { Dialog } from '@kit/overlays/Dialog';
import { LanguageChoice } from '@shop/LanguageChoice';
import { MenuGroup } from '@shop/more/MenuGroup';
import { LANGUAGE_NAMES } from '../i18n';
import { useWords } from '../i18n/useWords';
import { useAppDispatch, useProfile } from '../state/hooks';
import { chooseLanguage } from '../state/language';
import { signedOut } from '../state/session';

export function LanguageRow() {
  const { t, format } = useWords();
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <MenuRow
        icon="globe"
        label={t('common.language')}
        value={LANGUAGE_NAMES[format.locale]}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('common.language')}
          onClose={close}
          actions={<Button kind="quiet" label={t('common.close')} onPress={close} />}
        >
          <LanguageChoice
            onChoose={(locale) => {
              close();
              dispatch(chooseLanguage(locale));
            }}
          />
        </Dialog>
      )}
    </>
  );
}

/** @param {{ signOutMessage: string }} props */
export function AccountGroup({ signOutMessage }) {
  const { t } = useWords();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const profile = useProfile();

  async function signOut() {
    const question = {
      title: t('more.signOutTitle'),
      message: signOutMessage,
      yes: t('more.signOut'),
      no: t('common.cancel'),
      danger: true,
    };
    if (await confirm(question)) dispatch(signedOut({ expired: false }));
  }

  return (
    <MenuGroup rows title={t('more.account')}>
      {profile && <MenuRow icon="user" label={profile.displayName} value={profile.email} />}
      <Divider />
      <MenuRow danger icon="log-out" label={t('more.signOut')} onPress={signOut} />
    </MenuGroup>
  );
}
