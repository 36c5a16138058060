.map-frame {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  background:
    linear-gradient(#ddd8d0 1px, transparent 0) center / 32px 32px,
    linear-gradient(90deg, #ddd8d0 1px, transparent 0) center / 32px 32px,
    #f0ede8;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.map-frame .leaflet-container {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: round(-50%, 1px) round(-50%, 1px);
  rotate: calc(-1 * var(--heading));
  background: none;
}

.map-frame .leaflet-tile img {
  display: block;
  width: 100%;
  height: 100%;
  /* Hides the gaps that rounding leaves between tiles at a fractional zoom. */
  scale: 1.004;
}

.map-marker {
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  padding: 0;
  border: 0;
  background: none;
}

button.map-marker {
  cursor: pointer;
  pointer-events: auto;
}
