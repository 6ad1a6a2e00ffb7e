import { Image } from 'expo-image';

import { createMapImages } from './mapImages';

jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

const REQUEST = { lat: 37.4221, lon: -122.0841, width: 357.6, height: 180, isDark: false };
const mapImages = createMapImages('pk.example');

test('builds a Static Images URL with the longitude first', () => {
  expect(mapImages.getImageUrl(REQUEST)).toBe(
    'https://api.mapbox.com/styles/v1/mapbox/streets-v12/static/-122.08410,37.42210,15/358x180@2x?access_token=pk.example',
  );
});

test.each([
  [{ isDark: true }, '/dark-v11/'],
  [{ lon: 1e-7 }, '/0.00000,37.42210,'],
  [{ width: 2000, height: 0 }, '/1280x1@2x'],
])('for %j, the URL contains %s', (changes, expectedText) => {
  expect(mapImages.getImageUrl({ ...REQUEST, ...changes })).toContain(expectedText);
});

test('has no URL without a token', () => {
  expect(createMapImages(null).getImageUrl(REQUEST)).toBeNull();
});

test('has no URL for a latitude outside the projection', () => {
  expect(mapImages.getImageUrl({ ...REQUEST, lat: -86 })).toBeNull();
});

test('clears both image caches', async () => {
  await mapImages.clearCache();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
