import { useState } from 'react';
import { Button, IconButton } from '../Button';
import { Dialog } from './Dialog';
import { MenuRow } from '../list/ListRow';
import { Stack } from '../Stack';

/** @typedef {import('../list/ListRow').MenuRowProps & { onPress: () => void }} MenuItem */

/**
 * A header's ⋯, which keeps rare and destructive actions away from the thumb.
 * @param {{ label: string, closeLabel: string, items: MenuItem[] }} props
 */
export function Menu({ label, closeLabel, items }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton icon="more-horizontal" color="onHeader" label={label} onPress={() => setOpen(true)} />
      {open && (
        <Dialog
          title={label}
          onClose={close}
          actions={<Button kind="quiet" label={closeLabel} onPress={close} />}
        >
          <Stack>
            {items.map(({ onPress, ...item }) => (
              <MenuRow
                key={item.label}
                {...item}
                onPress={() => {
                  close();
                  onPress();
                }}
              />
            ))}
          </Stack>
        </Dialog>
      )}
    </>
  );
}
