import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useRuntime } from '../../context/RuntimeContext';
import type { Delivery } from '../../domain/delivery';
import { formatPhoneNumber } from '../../domain/phoneNumber';
import { useCalleeName } from './useCalleeName';

/** Repeats `call`. A phone that cannot place calls shows the number to dial from another one. */
export function RedialButton({ call }: { call: Delivery }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useRuntime();
  const name = useCalleeName(call);
  const hasFailed = call.status === 'failed';

  if (call.failureReason === 'call_unavailable') {
    return (
      <Banner
        icon="phone"
        title={formatPhoneNumber(call.recipient)}
        message={t('call.sos.useOtherPhone', { name })}
      />
    );
  }
  return (
    <Button
      label={t(hasFailed ? 'alert.callName' : 'call.sos.callAgain', { name })}
      icon="phone"
      variant={hasFailed ? 'primary' : 'secondary'}
      size="large"
      onPress={() =>
        calls.callRecipient(call.incidentId, {
          role: 'contact',
          number: call.recipient,
          name: call.recipientName,
        })
      }
    />
  );
}
