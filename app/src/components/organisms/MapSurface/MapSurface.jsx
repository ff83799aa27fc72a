import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { cameraOfRegion, MAX_ZOOM, MIN_ZOOM } from '../../../../../domain/map/camera.js';
import { selectedIn } from '../../../../../domain/map/selection.js';
import { t } from '../../../core/i18n.js';
import { ImageMarker } from './ImageMarker';
import { useScreenReader } from './useScreenReader.js';

const MOVE_MS = 300;

// Shops and stations have pins of their own, which would pass for jobs.
const QUIET_STYLE = ['poi', 'transit'].map((featureType) => ({
  featureType,
  elementType: 'labels.icon',
  stylers: [{ visibility: 'off' }],
}));

const nativeCamera = ({ lat, lng, zoom }) => ({
  center: { latitude: lat, longitude: lng },
  zoom,
  heading: 0,
  pitch: 0,
});

/**
 * Google's map. It goes to each new `destination`, and reports `onMove(camera, atRest)`. Cameras
 * come from the model: the library's own ways to fit a region crash on Android before layout.
 */
export function MapSurface({
  size,
  destination,
  markers,
  selectedPin,
  here,
  onMove,
  onPressMarker,
  onPressMap,
}) {
  const map = useRef(null);
  const [ready, setReady] = useState(false);
  const [initialCamera] = useState(() => nativeCamera(destination));
  const speaks = useScreenReader();

  useEffect(() => {
    if (ready) map.current.animateCamera(nativeCamera(destination), { duration: MOVE_MS });
  }, [ready, destination]);

  const report = (atRest) => (region) => {
    if (ready) onMove(cameraOfRegion(region, size.width), atRest);
  };

  return (
    <MapView
      ref={map}
      aria-label={t('map.name')}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      customMapStyle={QUIET_STYLE}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsUserLocation={here !== null}
      onMapReady={() => setReady(true)}
      onRegionChange={report(false)}
      onRegionChangeComplete={report(true)}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPressMap()}
    >
      {markers.map((marker) => (
        <ImageMarker
          key={marker.key}
          marker={marker}
          selectedPin={selectedIn(marker, selectedPin)}
          speaks={speaks}
          onPress={onPressMarker}
        />
      ))}
    </MapView>
  );
}
