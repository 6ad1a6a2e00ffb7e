// The part of expo-notifications that the adapters use. The package does not load under Jest's
// Android preset.

export const AndroidImportance = { LOW: 4, DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelAllScheduledNotificationsAsync = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
