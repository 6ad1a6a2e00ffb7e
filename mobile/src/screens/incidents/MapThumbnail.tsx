import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import type { Coordinates } from '../../domain/location';
import { formatCoordinates } from '../../i18n/formatters';
import { CORNER_RADIUS, SCREEN_MARGIN, SPACING } from '../../theme/metrics';

export const MAP_TIMEOUT_MS = 8000;
const MAP_ASPECT_RATIO = 2;
const MAX_REQUEST_WIDTH = 640;

function CoordinatesPanel({
  position,
  onRetry,
}: {
  position: Coordinates;
  onRetry?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceMuted }]}>
      <AppText variant="caption" color="textSubtle" isCentered>
        {t(onRetry ? 'incidents.map.failed' : 'incidents.map.coordinates')}
      </AppText>
      <AppText variant="heading" isTabular isCentered selectable>
        {formatCoordinates(position)}
      </AppText>
      {onRetry && (
        <Button
          label={t('common.retry')}
          icon="refresh-cw"
          variant="secondary"
          size="small"
          onPress={onRetry}
        />
      )}
    </View>
  );
}

function MapMarker(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.marker}>
      <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: colors.emergency }]} />
      <View
        style={[styles.pin, { backgroundColor: colors.emergency, borderColor: colors.white }]}
      />
    </View>
  );
}

function MapImage({ url, position }: { url: string; position: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clock } = useRuntime();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return undefined;
    return clock.startTimer(MAP_TIMEOUT_MS, () => setStatus('failed'));
  }, [clock, status]);

  if (status === 'failed')
    return <CoordinatesPanel position={position} onRetry={() => setStatus('loading')} />;
  return (
    <View style={[styles.map, { backgroundColor: colors.surfaceMuted }]}>
      <Image
        accessible
        accessibilityLabel={t('incidents.map.label')}
        source={url}
        // Mapbox draws its logo and attribution at the image's edges, so nothing may be cropped.
        contentFit="fill"
        // A disk cache would keep the location after its incident is deleted.
        cachePolicy="memory"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
      {status === 'loaded' ? (
        <MapMarker />
      ) : (
        <ActivityIndicator aria-label={t('incidents.map.loading')} color={colors.brand} />
      )}
    </View>
  );
}

/** Shows the coordinates as text when the map is slow, refused or has no access token. */
export function MapThumbnail({ position }: { position: Coordinates }): ReactElement {
  const { mapImages } = useRuntime().services;
  const { isDark } = useTheme();
  const width = Math.min(
    Math.round(useWindowDimensions().width) - 2 * SCREEN_MARGIN,
    MAX_REQUEST_WIDTH,
  );
  const height = Math.round(width / MAP_ASPECT_RATIO);
  const url = mapImages.getImageUrl({
    lat: position.lat,
    lon: position.lon,
    width,
    height,
    isDark,
  });
  return url === null ? (
    <CoordinatesPanel position={position} />
  ) : (
    <MapImage key={url} url={url} position={position} />
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: MAP_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  panel: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  marker: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: CORNER_RADIUS.full, opacity: 0.22 },
  pin: { width: 22, height: 22, borderWidth: 3, borderRadius: CORNER_RADIUS.full },
});
