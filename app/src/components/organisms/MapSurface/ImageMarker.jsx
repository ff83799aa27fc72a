import { Marker } from 'react-native-maps';
import { MARKER_IMAGES } from '../../../../generated/markers.js';
import { markerFrame } from '../../../core/markerArt.js';
import { lookName, roundedLook } from '../../../core/markerLooks.js';
import { markerName } from './markerName.js';

/** Google speaks only a marker's title, and a title also opens a bubble: hence `speaks`. */
export function ImageMarker({ marker, selectedPin, speaks, onPress }) {
  const look = roundedLook(marker, selectedPin);
  return (
    <Marker
      testID="map-marker"
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      image={MARKER_IMAGES[lookName(look)]()}
      anchor={{ x: 0.5, y: markerFrame(look).tip }}
      title={speaks ? markerName(marker) : undefined}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress(marker)}
    />
  );
}
