import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ContactRole } from '../domain/contact';

export type TabParamList = {
  Home: undefined;
  Contacts: undefined;
  Incidents: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SetupPermissions: undefined;
  SetupPairing: undefined;
  SetupProfile: undefined;
  SetupContact: undefined;
  SetupTest: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Pairing: undefined;
  Connection: undefined;
  Permissions: undefined;
  ContactForm: { contactId?: string; role?: ContactRole } | undefined;
  Profile: undefined;
  IncidentDetail: { incidentId: string };
  EmergencyNumber: undefined;
  MessagePreview: undefined;
  DeviceSettings: undefined;
  Appearance: undefined;
  StoredData: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** The type argument for `useNavigation`, also in a tab. */
export type RootNavigation = RootScreenProps<keyof RootStackParamList>['navigation'];
