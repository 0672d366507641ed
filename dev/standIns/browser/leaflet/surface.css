.surface,
.surface .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
}

/* As dark as imagery, so that what is drawn looks as it does on a phone. */
.surface .leaflet-container {
  background: #39453f;
  font-family: Archivo_600SemiBold, sans-serif;
}

.surface .centred {
  position: absolute;
  width: max-content;
  transform: translate(-50%, -50%);
}

.surface .town {
  padding: 0;
  border: 0;
  background: none;
  box-shadow: none;
  color: #dfe7e1;
  font-size: 13px;
}

.surface .town::before {
  display: none;
}

.surface .leaflet-control-scale-line,
.surface .leaflet-container .leaflet-control-attribution {
  border-color: #dfe7e1;
  background: #28312d;
  color: #dfe7e1;
  text-shadow: none;
}
