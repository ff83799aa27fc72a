import { useState } from 'react';
import { Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { MARKER_IMAGES } from '../../../../generated/markers.js';
import { markerFrame } from '../../../core/markerArt.js';
import { lookName, roundedLook } from '../../../core/markerLooks.js';
import { markerName } from './markerName.js';

/**
 * On iOS the library loads `image` and `icon` through React Native's old bridge, which is gone, and
 * draws nothing. So the image is a child view there, which the map redraws until it has loaded.
 */
function MarkerWithChild({ image, side, ...props }) {
  const [loaded, setLoaded] = useState(false);
  return (
    <Marker {...props} tracksViewChanges={!loaded}>
      <Image source={image} style={{ width: side, height: side }} onLoad={() => setLoaded(true)} />
    </Marker>
  );
}

/** Google speaks only a marker's title, and a title also opens a bubble: hence `speaks`. */
export function ImageMarker({ marker, selectedPin, speaks, onPress }) {
  const look = roundedLook(marker, selectedPin);
  const name = lookName(look);
  const { side, tip } = markerFrame(look);
  const props = {
    testID: 'map-marker',
    coordinate: { latitude: marker.lat, longitude: marker.lng },
    image: MARKER_IMAGES[name](),
    anchor: { x: 0.5, y: tip },
    title: speaks ? markerName(marker) : undefined,
    stopPropagation: true,
    onPress: () => onPress(marker),
  };
  return Platform.OS === 'ios' ? (
    <MarkerWithChild key={name} side={side} {...props} />
  ) : (
    <Marker {...props} tracksViewChanges={false} />
  );
}
