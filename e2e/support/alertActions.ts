import { buildContactDraft, SAMPLE_CONTACTS } from '../../mobile/test/builders';
import type { PreviewPage } from './PreviewPage';

export const INSURER = buildContactDraft({
  name: 'Roadside assistance',
  phoneE164: '+18005550199',
  role: 'insurer',
  callOnSos: false,
});

export const INSURED_DRIVER = { contacts: [...SAMPLE_CONTACTS, INSURER] };

/** Every field is near its length limit, and every contact slot is used. */
export const LONG_NAMES_DRIVER = {
  profile: {
    driverName: 'María de los Ángeles Featherstonehaugh-Okonkwo',
    vehicleDesc: 'Pearl white Volkswagen Transporter with a bicycle carrier',
    plate: 'WOB-ZK 2950 EXP',
    medicalNote: 'Type 1 diabetes, insulin in the glove box. Allergic to penicillin and latex.',
  },
  contacts: [
    'Anastasia Wojciechowska-Lindqvist',
    'Chukwuemeka Oyelaran-Whitfield',
    'Guillermina Etxeberria',
    'Konstantinos Papadimitriou',
    'Ignacio Villavicencio',
  ].map((name, index) =>
    buildContactDraft({ name, phoneE164: `+1202555016${index}`, callOnSos: index === 0 }),
  ),
};

export async function sendCrashAndWait(app: PreviewPage, durationMs: number): Promise<void> {
  await app.sendCrash();
  await app.advanceTime(durationMs);
}

export async function sendSosAndWait(app: PreviewPage, durationMs: number): Promise<void> {
  await app.sendSos();
  await app.advanceTime(durationMs);
}

/** The default age makes the last fix too old to report. */
export async function loseGpsSignal(app: PreviewPage, fixAgeMs = 180_000): Promise<void> {
  await app.evaluate(({ phone }) => phone.location.loseSignal());
  await app.advanceTime(fixAgeMs);
}

export function disconnectNetworks(app: PreviewPage): Promise<void> {
  return app.changeSettings({ hasCellularService: false, isOnline: false });
}

export function failTextsTo(app: PreviewPage, number: string): Promise<void> {
  return app.evaluate(({ phone }, to) => {
    phone.smsSender.setMode('error', to);
    phone.gateway.setMode('error');
  }, number);
}
