import { useState } from 'react';
import { Select } from '@kit/fields/Select';
import { TextField } from '@kit/fields/TextField';
import { useWords } from '../../i18n/useWords';

/** No category's name starts with a space, so this is none of them. */
const NEW = ' new';

/**
 * Picks one of the categories in use, or names a new one.
 * @param {{ categories: string[], field: Omit<import('@kit/fields/TextField').TextFieldProps, 'label'> & { value: string } }} props
 */
export function CategoryField({ categories, field }) {
  const { t } = useWords();
  const [chosenNew, setChosenNew] = useState(false);
  const naming = chosenNew || (field.value !== '' && !categories.includes(field.value));

  /** @param {string} picked */
  function pick(picked) {
    setChosenNew(picked === NEW);
    field.onChange(picked === NEW ? '' : picked);
  }

  /** @param {string} text */
  function name(text) {
    setChosenNew(true);
    field.onChange(text);
  }

  if (categories.length === 0) return <TextField label={t('product.category')} {...field} />;
  return (
    <>
      <Select
        label={t('product.category')}
        emptyLabel={t('product.noCategory')}
        doneLabel={t('common.done')}
        options={[
          ...categories.map((name) => ({ value: name, label: name })),
          { value: NEW, label: t('product.newCategory') },
        ]}
        value={naming ? NEW : field.value}
        error={naming ? undefined : field.error}
        onChange={pick}
      />
      {naming && <TextField label={t('product.categoryName')} {...field} onChange={name} />}
    </>
  );
}
