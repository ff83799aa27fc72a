import { useMemo, useState } from 'react';
import { centreOn, frame, reveal, zoomInto } from '../../../../../domain/map/camera.js';
import { gridFor } from '../../../../../domain/map/grid.js';
import { markersOf, pinsIn } from '../../../../../domain/map/markers.js';
import { pinsOf } from '../../../../../domain/map/pins.js';
import { MapSurface } from '../../../components/organisms/MapSurface/MapSurface';
import { useAllJobs } from '../../../hooks/useAllJobs.js';
import { useLocate } from '../../../hooks/useLocate.js';
import { useNavigateTo } from '../../../hooks/useNavigateTo.js';
import { useSession } from '../../../hooks/useSession.js';
import { MapControls } from './MapControls';
import { SummaryCard } from './SummaryCard';
import { useMapCamera } from './useMapCamera.js';
import { useMapSelection } from './useMapSelection.js';

const USUAL_CARD_HEIGHT = 230;

export function MapOfJobs({
  size,
  jobs,
  filters,
  resultKey,
  active,
  onOpenJob,
  onRecord,
  ...card
}) {
  const allJobs = useAllJobs();
  const { mapTilesUrl } = useSession();
  const { here, denied, locating, locate } = useLocate();
  const navigateTo = useNavigateTo();
  const [cardHeight, setCardHeight] = useState(USUAL_CARD_HEIGHT);

  const pins = useMemo(() => pinsOf(jobs, filters), [jobs, filters]);
  const narrowed = jobs.length < allJobs.length;
  const { destination, clusteredAt, onMove, move } = useMapCamera({
    pins,
    resultKey,
    narrowed,
    size,
  });
  const markers = useMemo(
    () => markersOf(pins, gridFor(clusteredAt, size)),
    [pins, clusteredAt, size],
  );
  const { shown, select, turn, close } = useMapSelection({ pins, resultKey, active });

  function pressMarker(marker) {
    if (marker.kind === 'pin') {
      select(marker);
      move((camera) => reveal(marker, camera, size, cardHeight));
    } else {
      close();
      move((camera) => zoomInto(pinsIn(marker), camera, size));
    }
  }

  function measureCard({ nativeEvent: { layout } }) {
    if (layout.height === cardHeight || layout.height === 0) return;
    setCardHeight(layout.height);
    move((camera) => reveal(shown.pin, camera, size, layout.height));
  }

  function fit() {
    close();
    move(() => frame(pins, size));
  }

  async function goHere() {
    const position = await locate();
    if (position === null) return;
    close();
    move((camera) => centreOn(position, camera));
  }

  return (
    <>
      <MapSurface
        {...{ size, destination, markers, here, allJobs, onMove }}
        selectedPin={shown?.pin}
        cardHeight={shown ? cardHeight : 0}
        tilesUrl={mapTilesUrl}
        onPressMarker={pressMarker}
        onPressMap={close}
      />
      <MapControls denied={denied} locating={locating} onFit={fit} onLocate={goHere} />
      {shown && (
        <SummaryCard
          shown={shown}
          context={{ ...card, here }}
          onTurn={turn}
          onClose={close}
          onOpen={onOpenJob}
          onNavigate={navigateTo}
          onRecord={onRecord}
          onLayout={measureCard}
        />
      )}
    </>
  );
}
