.map {
  --water: #b9dcf2;
  --land: #f4f3ee;
  --border: #c3c7c9;
  --town: #e6e4dd;
  --label: #5f6368;

  position: absolute;
  inset: 0;
  overflow: clip;
  border-radius: inherit;
  background: var(--water);
  color: var(--label);
  font: 500 9px var(--system-font);
  touch-action: none;
  user-select: none;
}

.map-dark {
  --water: #0f2233;
  --land: #1e1f21;
  --border: #45494f;
  --town: #292b2e;
  --label: #9aa0a6;
}

.map > svg {
  position: absolute;
  width: 100%;
  height: 100%;
}

.map > svg text {
  fill: var(--label);
  stroke: var(--land);
  stroke-width: 2.5;
  stroke-linejoin: round;
  paint-order: stroke;
  text-anchor: middle;
  dominant-baseline: middle;
}

.map > small {
  position: absolute;
  bottom: 4px;
  left: 32px;
  font-size: inherit;
}

.map-land {
  fill: var(--land);
  stroke: var(--border);
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.map-town {
  fill: var(--town);
}

.map-marker {
  position: absolute;
  top: 50%;
  left: 50%;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  translate: -50% -50%;
}

button.map-marker {
  cursor: pointer;
}

div.map-marker {
  pointer-events: none;
}
