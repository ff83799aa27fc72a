import 'leaflet/dist/leaflet.css';
import './web/map.css';
import { useLayoutEffect, useRef } from 'react';
import { t } from '../../../core/i18n.js';
import { createLeafletMap } from './web/leafletMap.js';

/** Leaflet's map, with the phone's props, and `allJobs` and `tilesUrl` to draw a background. */
export function MapSurface(props) {
  const { size, destination, markers, selectedPin, here, allJobs, covered } = props;
  const element = useRef(null);
  const latest = useRef(props);
  const map = useRef(null);

  useLayoutEffect(() => {
    latest.current = props;
  });
  useLayoutEffect(() => {
    map.current = createLeafletMap(element.current, () => latest.current);
    return map.current.remove;
  }, []);
  useLayoutEffect(() => void map.current.resize(), [size]);
  useLayoutEffect(() => void map.current.moveTo(destination), [destination]);
  useLayoutEffect(() => void map.current.showHere(here), [here]);
  useLayoutEffect(() => void map.current.refreshBackground(), [allJobs, markers]);
  useLayoutEffect(() => {
    map.current.showMarkers(markers, selectedPin, (marker) => latest.current.onPressMarker(marker));
  }, [markers, selectedPin]);

  return (
    <div
      ref={element}
      role="region"
      aria-label={t('map.name')}
      className="job-map"
      style={{ '--covered': `${covered}px` }}
    />
  );
}
