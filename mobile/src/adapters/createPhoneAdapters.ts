import { create as createHttpClient } from 'axios';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { loadMonotonicClock } from '../../modules/monotonic-clock';
import { createStatusSocket } from '../api/statusSocket';
import type { Adapters } from '../interfaces/Adapters';
import type { Logger } from '../interfaces/Logger';
import { createAndroidAdapters } from './android/createAndroidAdapters';
import { readBuildConfig } from './buildConfig';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { contactPicker } from './contactPicker';
import { createHaptics } from './haptics';
import { createIosAdapters } from './ios/createIosAdapters';
import { createMapImages } from './mapImages';
import { createNotifier } from './notifier';
import { randomSource } from './randomSource';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import { createSmsComposer } from './smsComposer';

const DATABASE_NAME = 'mileflare.db';

const logger: Logger = {
  logFailure: (operation, error) => console.warn(`${operation} failed:`, error),
};

export function createPhoneAdapters(): Adapters {
  const { apiUrl, mapboxToken, hasCriticalAlerts } = readBuildConfig();
  const clock = createClock(loadMonotonicClock(), logger);
  const platformAdapters =
    Platform.OS === 'android'
      ? createAndroidAdapters(clock, logger)
      : createIosAdapters(clock, logger, hasCriticalAlerts);

  return {
    ...platformAdapters,
    apiUrl,
    clock,
    composer: createSmsComposer(clock),
    connectivity: createConnectivity(),
    contactPicker,
    haptics: createHaptics(logger),
    httpClient: createHttpClient(),
    logger,
    mapImages: createMapImages(mapboxToken),
    notifier: createNotifier(logger),
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    random: randomSource,
    secureStore,
    shareSheet,
    statusSocket: createStatusSocket(apiUrl),
  };
}
