import { Button } from '@kit/Button';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { StarShape } from '@kit/Star';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { radius, space, themed } from '@kit/theme';
import { useWords } from '../../i18n/useWords';

const STEPS = /** @type {const} */ (['products', 'pin', 'hours', 'area', 'courier']);

/** @typedef {(typeof STEPS)[number]} Step */

const useStyles = themed((colors) => ({
  card: {
    marginHorizontal: space.md,
    marginVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.group,
  },
  line: { paddingHorizontal: space.md },
  step: { borderTopWidth: 1, borderColor: colors.line },
  done: { minHeight: 36 },
}));

/**
 * @param {object} props
 * @param {Record<Step, boolean | undefined>} props.done
 * @param {boolean} props.open
 * @param {() => void} props.onToggle
 * @param {(step: Step) => void} props.onStep
 * @param {() => void} props.onHide
 */
export function SetupSteps({ done, open, onToggle, onStep, onHide }) {
  const { t } = useWords();
  const styles = useStyles();
  const progress = { done: STEPS.filter((step) => done[step]).length, all: STEPS.length };

  /** @param {Step} step */
  function lineOf(step) {
    if (done[step]) {
      return (
        <Row key={step} style={[styles.line, styles.step, styles.done]}>
          <Icon name="check-circle" size={18} color="primary" />
          <Text size="small" color="muted" flex="grow">
            {t(`checklist.done.${step}`)}
          </Text>
        </Row>
      );
    }
    return (
      <Tap key={step} onPress={() => onStep(step)} style={[styles.line, styles.step]}>
        <Row>
          <Icon name="circle" size={18} color="outline" />
          <Text size="row" flex="grow">
            {t(`checklist.steps.${step}`)}
          </Text>
          <Icon name="chevron-right" size={18} color="muted" />
        </Row>
      </Tap>
    );
  }

  return (
    <Stack style={styles.card}>
      <Tap aria-expanded={open} onPress={onToggle} style={styles.line}>
        <Row>
          <StarShape size={18} color="primary" />
          <Text size="row" strong flex="grow" numberOfLines={1}>
            {t('checklist.title')}
          </Text>
          {STEPS.every((step) => done[step] !== undefined) && (
            <Text size="small" color="muted" flex="fixed">
              {t('checklist.progress', progress)}
            </Text>
          )}
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Row>
      </Tap>
      {open && (
        <>
          {STEPS.map(lineOf)}
          <Stack style={styles.step}>
            <Button small kind="quiet" label={t('checklist.hide')} onPress={onHide} />
          </Stack>
        </>
      )}
    </Stack>
  );
}
