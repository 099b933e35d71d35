import { Screen } from '@kit/frame/Screen';
import { Pending } from '@shop/Pending';
import { BackHeader } from './headers';

/**
 * Stands in for a screen whose subject has not loaded.
 * @param {{ title: string } & Parameters<typeof Pending>[0]} props
 */
export function Waiting({ title, ...pending }) {
  return (
    <Screen header={<BackHeader title={title} />}>
      <Pending {...pending} />
    </Screen>
  );
}
