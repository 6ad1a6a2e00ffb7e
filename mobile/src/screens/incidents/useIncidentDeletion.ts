import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../../context/ConfirmationContext';
import { useRuntime } from '../../context/RuntimeContext';
import { hasPendingMessages } from '../../domain/incidentQueries';
import { useAsyncAction } from '../../hooks/useAsyncAction';

interface IncidentDeletion {
  confirmDeletion: () => void;
  hasFailed: boolean;
}

/** Deletes the incident with `incidentId`, or every incident when it is omitted. */
export function useIncidentDeletion(incidentId?: string, onDeleted?: () => void): IncidentDeletion {
  const { t } = useTranslation();
  const { history, incidentStore } = useRuntime();
  const requestConfirmation = useConfirmation();
  const scope = incidentId === undefined ? 'all' : 'one';

  const deletion = useAsyncAction('delete incidents', async () => {
    await (incidentId === undefined
      ? history.deleteAllIncidents()
      : history.deleteIncident(incidentId));
    onDeleted?.();
  });

  const confirmDeletion = (): void => {
    const { incidents } = incidentStore.getState();
    const isSending = incidents
      .filter(({ id }) => scope === 'all' || id === incidentId)
      .some(hasPendingMessages);
    requestConfirmation({
      icon: isSending ? 'alert-triangle' : 'trash-2',
      title: t(
        isSending ? 'incidents.deletion.sending.title' : `incidents.deletion.${scope}.title`,
      ),
      message: t(`incidents.deletion.${scope}.${isSending ? 'sendingMessage' : 'message'}`),
      confirmLabel: t(isSending ? 'incidents.deletion.sending.confirm' : 'common.delete'),
      onConfirm: deletion.run,
    });
  };

  return { confirmDeletion, hasFailed: deletion.hasFailed };
}
