import type {
  PartResultEvent,
  SilentSmsModule,
  StatusReportEvent,
} from '../../../modules/silent-sms';
import type { RandomSource } from '../../interfaces/RandomSource';
import type { NativeSmsResult, SmsSender } from '../../interfaces/SmsSender';

const RESULT_OK = -1;
/** `SmsManager`: RADIO_OFF, NO_SERVICE, RADIO_NOT_AVAILABLE and RIL_RADIO_NOT_AVAILABLE. */
const NO_SERVICE_RESULT_CODES = [2, 4, 9, 100];

/** 3GPP TS 23.040, TP-Status "received by the SME". */
const GSM_DELIVERED_STATUS = 0;
/** 3GPP2 C.S0015-B, "no error, message delivered". Android puts it in the upper 16 bits. */
const CDMA_DELIVERED_STATUS = 2 << 16;

interface PendingRequest {
  sentParts: Set<number>;
  deliveredParts: Set<number>;
  resolve: (result: NativeSmsResult) => void;
  onDelivered: () => void;
}

export function createSmsSender(nativeSms: SilentSmsModule, random: RandomSource): SmsSender {
  const requests = new Map<string, PendingRequest>();

  function failRequest(
    requestId: string,
    reason: 'no_service' | 'radio_error',
    error: string,
  ): void {
    requests.get(requestId)?.resolve({ status: 'failed', reason, error });
    requests.delete(requestId);
  }

  function handlePartResult(event: PartResultEvent): void {
    const { requestId, partIndex, partCount, resultCode } = event;
    if (resultCode !== RESULT_OK) {
      const reason = NO_SERVICE_RESULT_CODES.includes(resultCode) ? 'no_service' : 'radio_error';
      const error = `SmsManager result code ${resultCode} for part ${partIndex + 1} of ${partCount}`;
      return failRequest(requestId, reason, error);
    }
    const request = requests.get(requestId);
    if (!request) return;
    request.sentParts.add(partIndex);
    if (request.sentParts.size === partCount) request.resolve({ status: 'sent' });
  }

  function handleStatusReport(event: StatusReportEvent): void {
    const request = requests.get(event.requestId);
    const deliveredStatus = event.format === '3gpp2' ? CDMA_DELIVERED_STATUS : GSM_DELIVERED_STATUS;
    if (!request || event.status !== deliveredStatus) return;
    request.deliveredParts.add(event.partIndex);
    if (request.deliveredParts.size < event.partCount) return;
    requests.delete(event.requestId);
    // A status report can arrive before the radio's own result.
    request.resolve({ status: 'sent' });
    request.onDelivered();
  }

  nativeSms.addListener('onPartResult', handlePartResult);
  nativeSms.addListener('onStatusReport', handleStatusReport);

  return {
    isPermitted: () => nativeSms.isPermitted(),

    listSimIds() {
      const defaultIds = nativeSms.getDefaultSimIds();
      const activeIds = nativeSms.getActiveSimIds() ?? defaultIds;
      const candidateIds = new Set([...defaultIds, ...activeIds]);
      return [...candidateIds].filter((simId) => simId >= 0 && activeIds.includes(simId));
    },

    sendText({ to, text, simId, onDelivered }) {
      const requestId = random.createId();
      return new Promise((resolve) => {
        requests.set(requestId, {
          sentParts: new Set(),
          deliveredParts: new Set(),
          resolve,
          onDelivered,
        });
        nativeSms
          .submitText(requestId, to, text, simId)
          .catch((error: unknown) => failRequest(requestId, 'radio_error', String(error)));
      });
    },
  };
}
