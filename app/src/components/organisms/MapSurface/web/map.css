.job-map.leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: #cfdfec;
  font:
    12px/16px Roboto-Medium,
    sans-serif;
  outline-offset: -2px;
}

/* The outlines are too coarse for a street view, where they would put doors in the sea. */
.job-map.job-map-close-up {
  background: #ecebe4;
}

.job-map-ground {
  background: radial-gradient(#d9d7cc 1px, transparent 1.4px) 0 0 / 16px 16px;
}

.job-map-marker button {
  display: block;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
  transition: scale 90ms;
}

.job-map-marker button:active {
  scale: 0.9;
}

.job-map-marker svg {
  display: block;
}

.job-map-here {
  box-sizing: border-box;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #0b72d9;
  box-shadow: 0 0 0 11px rgb(11 114 217 / 16%);
}

.job-map-label span {
  position: absolute;
  translate: -50% -50%;
  color: #555b68;
  white-space: nowrap;
  -webkit-text-stroke: 3px #f7f6f2;
  paint-order: stroke;
}

.job-map-label .city {
  color: #2b303b;
  font-size: 13px;
}

.job-map-label .street {
  font-size: 11px;
}

.job-map-label .region {
  color: #66685f;
  font:
    10px Roboto-Regular,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
  -webkit-text-stroke-color: #ecebe4;
}

.job-map .leaflet-bottom {
  bottom: var(--covered);
}

.job-map .leaflet-control-scale-line {
  border-color: #414757;
  border-width: 0 1.5px 1.5px;
  color: #414757;
  background: rgb(255 255 255 / 70%);
  text-shadow: none;
  font-size: 11px;
}

.job-map .leaflet-left .leaflet-control-scale {
  margin: 0 0 10px 12px;
}
