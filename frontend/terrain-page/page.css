@import 'maplibre-gl/dist/maplibre-gl.css';

#map {
  position: fixed;
  inset: 0;
  user-select: none;
}

.dot {
  width: 12px;
  height: 12px;
  border: 3px solid white;
  border-radius: 50%;
  box-shadow: 0 1px 4px rgb(0 0 0 / 35%);
  pointer-events: none;
}

.dot span {
  position: absolute;
  bottom: 19px;
  left: 50%;
  max-width: 140px;
  padding: 2px 8px;
  overflow: hidden;
  transform: translateX(-50%);
  border-radius: 10px;
  background: white;
  box-shadow: inherit;
  color: black;
  font:
    600 11px/16px PinLabel,
    sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@font-face {
  font-family: PinLabel;
  font-weight: 600;
  src: url('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf');
}
