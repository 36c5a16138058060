/* Tiles stay light in the dark theme, so everything drawn on them keeps its light color. */
#map-area {
  --panel-overlap: 24px;
  position: relative;
  z-index: 0;
  flex: 1;
  min-height: 240px;
  margin-bottom: calc(-1 * var(--panel-overlap));
}

#map {
  position: absolute;
  z-index: 0;
  inset: 0;
  background: #f0ede8;
  font: inherit;
}

.map-controls {
  position: absolute;
  inset: 16px 16px calc(var(--panel-overlap) + 12px) auto;
  display: flex;
  flex-direction: column;
  gap: 8px;
  pointer-events: none;
}

.map-controls button {
  background: var(--card);
  box-shadow: var(--floating-shadow);
  color: var(--text);
  pointer-events: auto;
}

#recenter {
  margin-top: auto;
  color: var(--action);
}

.attribution {
  position: absolute;
  bottom: calc(var(--panel-overlap) + 12px);
  left: 16px;
  max-width: calc(100% - 96px);
  padding: 1px 6px;
  border-radius: 8px;
  background: #ffffffe0;
  color: #2a2a2a;
  font-size: 0.6875rem;
}

#map .leaflet-control-scale {
  margin: 16px;
  padding: 4px 8px 6px;
  border-radius: 8px;
  background: #ffffffe0;
}

#map .leaflet-control-scale .leaflet-control-scale-line {
  margin: 0;
  padding: 2px 0;
  border: 0;
  border-bottom: 2px solid;
  background: none;
  text-shadow: none;
  color: #2a2a2a;
  font-size: 0.6875rem;
  font-weight: 600;
}

.trail {
  stroke: #c93f1c;
}

.trail-casing {
  stroke: #fff;
}

.position-marker {
  border: 4px solid #fff;
  border-radius: 50%;
  background: #8a8a8a;
  box-shadow:
    var(--floating-shadow),
    0 0 0 14px #8a8a8a40;
}

[data-status='live'] .position-marker {
  background: #14748d;
  box-shadow:
    var(--floating-shadow),
    0 0 0 24px #14748d38;
}

@media (min-width: 720px) {
  #map-area {
    --panel-overlap: 0px;
  }

  #map .leaflet-control-scale {
    margin-left: 424px;
  }
}
