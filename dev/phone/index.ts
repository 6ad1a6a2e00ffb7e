import { registerDevMenuItems } from 'expo-dev-client';
import { openDatabaseAsync } from 'expo-sqlite';

import { createPhoneAdapters } from '../../mobile/src/adapters/createPhoneAdapters';
import { startApp } from '../../mobile/startApp';
import { createMenuItems } from './createMenuItems';
import { createSimulation } from './createSimulation';

const simulation = createSimulation(createPhoneAdapters(), openDatabaseAsync);

startApp(simulation.adapters);
registerDevMenuItems(createMenuItems(simulation)).catch((error: unknown) =>
  simulation.adapters.logger.logFailure('register development menu', error),
);
