import { Choice } from '@kit/fields/Choice';
import { LOCALES } from '../../utils/choices.js';
import { LANGUAGE_NAMES } from '../i18n';
import { useWords } from '../i18n/useWords';

const OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** @param {{ onChoose: (locale: import('../../utils/types.js').Locale) => void }} props */
export function LanguageChoice({ onChoose }) {
  const { t, format } = useWords();
  return <Choice label={t('common.language')} value={format.locale} options={OPTIONS} onChange={onChoose} />;
}
