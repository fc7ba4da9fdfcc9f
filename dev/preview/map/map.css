.map {
  position: absolute;
  inset: 0;
  isolation: isolate;
  overflow: clip;
  outline-offset: -2px;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.map text {
  font:
    600 12px -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    Arial,
    sans-serif;
  text-anchor: middle;
  dominant-baseline: middle;
}

.map-marker {
  position: absolute;
  padding: 0;
  border: 0;
  background: none;
  translate: -50% -50%;
  cursor: pointer;
}

.map-marker[role='img'] {
  pointer-events: none;
}
