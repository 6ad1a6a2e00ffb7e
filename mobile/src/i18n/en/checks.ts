import type { CheckId } from '../../domain/readinessCheck';

/** Notifications show these too, so each entry stands alone and holds on both platforms. */
export const checks = {
  device: {
    problem: 'Device not connected',
    consequence: 'A crash can’t be detected until your device connects.',
  },
  deviceBattery: {
    problem: 'Device battery is low',
    consequence: 'It may miss a crash that cuts your car’s power.',
  },
  bluetooth: {
    problem: 'Bluetooth is off',
    consequence: 'Your device can’t report a crash.',
  },
  bluetoothPermission: {
    problem: 'Bluetooth access is off',
    consequence: 'Your device can’t report a crash.',
  },
  locationPermission: {
    problem: 'Location access is off',
    consequence: 'Texts can’t say where you are.',
  },
  backgroundLocationPermission: {
    problem: 'Location isn’t allowed all the time',
    consequence: 'Texts may have no location while your phone is locked.',
  },
  smsPermission: {
    problem: 'SMS access is off',
    consequence: 'This phone can’t send texts by itself.',
  },
  callPermission: {
    problem: 'Call access is off',
    consequence: 'The SOS button can’t place a call by itself.',
  },
  notificationsPermission: {
    problem: 'Notifications are off',
    consequence: 'You may miss the countdown and your chance to cancel.',
  },
  locationServices: {
    problem: 'Location is turned off',
    consequence: 'Your phone can’t find where you are.',
  },
  preciseLocation: {
    problem: 'Location is only approximate',
    consequence: 'Texts could place you miles from the crash.',
  },
  service: {
    problem: 'Background protection stopped',
    consequence: 'A crash may be missed while Mileflare is closed.',
  },
  batteryOptimization: {
    problem: 'Battery saver may stop alerts',
    consequence: 'Your phone can close Mileflare in the background.',
  },
  unusedAppReset: {
    problem: 'Android may pause Mileflare',
    consequence: 'Alerts stop if you don’t open the app for a few months.',
  },
  fullScreenAlerts: {
    problem: 'Lock-screen alerts are off',
    consequence: 'The countdown shows only as a small notification.',
  },
  phoneBattery: {
    problem: 'Phone battery is low',
    consequence: 'No alert can go out if your phone turns off.',
  },
  airplaneMode: {
    problem: 'Airplane mode is on',
    consequence: 'Texts and calls can’t use the mobile network.',
  },
  sim: {
    problem: 'No active SIM',
    consequence: 'This phone can’t send texts over the mobile network.',
  },
  data: {
    problem: 'No internet connection',
    consequence: 'Texts can’t be sent over the internet.',
  },
  server: {
    problem: 'Text service isn’t answering',
    consequence: 'Texts can’t go over the internet until it’s back.',
  },
  contacts: {
    problem: 'No contact can be texted',
    consequence: 'A text to the emergency number alone may reach nobody.',
  },
} as const satisfies Record<CheckId, { problem: string; consequence: string }>;
