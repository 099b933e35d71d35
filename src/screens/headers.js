import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Header } from '@kit/Header';
import { useWords } from '../i18n/useWords';
import { useStoreQuery } from '../state/accountApi';

export const TabHeader = memo(function TabHeader(/** @type {{ title: string }} */ { title }) {
  const { data: store } = useStoreQuery(undefined, { refetchOnMountOrArgChange: false });
  return <Header title={title} caption={store?.name ?? ' '} />;
});

/** @param {{ title: string }} props */
export function BackHeader({ title }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return <Header title={title} back={{ label: t('common.back'), onPress: () => navigation.goBack() }} />;
}
