import { useNavigation } from '@react-navigation/native';
import { Button } from '@kit/Button';
import { Header } from '@kit/frame/Header';
import { Menu } from '@kit/overlays/Menu';
import { useWords } from '../i18n/useWords';
import { useOnline } from '../state/hooks';

/** The "+" of a list's header. @param {{ label: string, onPress: () => void }} props */
export const AddButton = (props) => (
  <Button kind="header" small icon="plus" disabled={!useOnline()} {...props} />
);

/**
 * The header of a screen over the tabs.
 * @param {Omit<Parameters<typeof Header>[0], 'back'> & { menu?: import('@kit/overlays/Menu').MenuItem[] }} props
 */
export function BackHeader({ menu = [], actions, ...header }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Header
      {...header}
      back={{ label: t('common.back'), onPress: () => navigation.goBack() }}
      actions={
        <>
          {actions}
          {menu.length > 0 && (
            <Menu label={t('common.moreActions')} closeLabel={t('common.close')} items={menu} />
          )}
        </>
      }
    />
  );
}
