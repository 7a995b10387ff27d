/* The colours are the theme's, which leaflet-map.tsx sets as variables. */
.map {
  position: relative;
  flex: 1;
  isolation: isolate;
}

.map .leaflet-container {
  position: absolute;
  inset: 0;
  background: var(--sunken);
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
}

.map .leaflet-county-pane {
  z-index: 100;
}

.map-dark .leaflet-tile-pane {
  filter: invert(1) hue-rotate(180deg) brightness(0.9) saturate(0.6);
}

.map-county {
  fill: var(--ground);
  fill-opacity: 1;
  stroke: var(--outline);
  stroke-width: 1.5;
}

.map-town {
  color: var(--muted);
  font-size: 11px;
  text-align: center;
}

.map-origin {
  fill: var(--ink);
  fill-opacity: 1;
  stroke: var(--surface);
}

.map .map-marker {
  display: grid;
  place-items: center;
  border-radius: 50%;
}

.map-pin,
.map-cluster {
  box-sizing: border-box;
  border-radius: 50%;
  box-shadow: 0 1px 4px #0006;
}

.map-pin {
  width: 24px;
  height: 24px;
  border: 2px solid var(--surface);
  background: radial-gradient(var(--surface) 3px, var(--pin) 3.5px);
}

.map-restaurant {
  --pin: var(--tomato);
}

/* Square as well as green, for those who cannot tell red from green. */
.map-grocery {
  --pin: var(--basil);
  border-radius: 6px;
}

.map-cluster {
  width: 36px;
  color: var(--ink);
  font-size: 13px;
  font-weight: 700;
  line-height: 26px;
  text-align: center;
  border: 5px solid transparent;
  background:
    linear-gradient(var(--surface), var(--surface)) padding-box,
    conic-gradient(var(--basil) var(--groceries), var(--tomato) 0) border-box;
}

.map .leaflet-container .leaflet-bar {
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 10px;
}

.map .leaflet-container .leaflet-bar a {
  width: 44px;
  height: 44px;
  line-height: 44px;
  color: var(--ink);
  background: var(--surface);
  border-color: var(--line);
}

.map .leaflet-container .leaflet-control-attribution,
.map .leaflet-container .leaflet-control-attribution a {
  color: var(--ink);
  background: var(--surface);
}

.map .leaflet-control-attribution a {
  text-decoration: underline;
}
