import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import { SECOND_MS } from '../../domain/time';
import { TEST_ALERT_DELAY_MS } from '../../runtime/Runtime';

/** Returns a function that offers a test alert now or after a delay. Either choice calls `onAccept`. */
export function useTestAlertPrompt(onAccept?: () => void): () => void {
  const { t } = useTranslation();
  const { testAlert } = useRuntime();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('home.test.promptTitle'),
      message: t('home.test.promptMessage'),
      icon: 'volume-2',
      tone: 'brand',
      confirmLabel: t('home.test.startNow'),
      onConfirm: () => {
        onAccept?.();
        testAlert.startTest();
      },
      alternative: {
        label: t('home.test.startLater', { seconds: TEST_ALERT_DELAY_MS / SECOND_MS }),
        onPress: () => {
          onAccept?.();
          testAlert.scheduleTest();
        },
      },
    });
}
