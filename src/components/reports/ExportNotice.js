import { StyleSheet, View } from 'react-native';
import { Button } from '@kit/Button';
import { Notice } from '@kit/Notice';
import { ProgressBar } from '@kit/ProgressBar';
import { column, space } from '@kit/theme';
import { useWords } from '../../i18n/useWords';

const styles = StyleSheet.create({ notice: { ...column, padding: space.sm } });

/**
 * An export under way, or why it failed.
 * @param {object} props
 * @param {string} props.dates
 * @param {number} [props.fraction] Of the file, once it has begun to come.
 * @param {string} [props.problem]
 * @param {() => void} props.onRetry
 * @param {() => void} props.onClose
 */
export function ExportNotice({ dates, fraction, problem, onRetry, onClose }) {
  const { t } = useWords();
  const step = t(fraction === undefined ? 'reports.export.preparing' : 'reports.export.downloading');
  return (
    <View style={styles.notice}>
      {problem ? (
        <Notice
          text={t('reports.export.failed')}
          detail={problem}
          action={{ label: t('common.retry'), onPress: onRetry }}
        >
          <Button kind="quiet" small label={t('common.dismiss')} onPress={onClose} />
        </Notice>
      ) : (
        <Notice
          tone="progress"
          icon="download"
          text={step}
          detail={dates}
          action={{ label: t('common.cancel'), onPress: onClose }}
        >
          {Boolean(fraction) && <ProgressBar label={step} fraction={fraction ?? 0} />}
        </Notice>
      )}
    </View>
  );
}
