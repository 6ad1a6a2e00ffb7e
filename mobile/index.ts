import { createPhoneAdapters } from './src/adapters/createPhoneAdapters';
import { startApp } from './startApp';

startApp(createPhoneAdapters());
