export { EMPTY_FILTER, filterMarkers, type MarkerFilter } from './markerFilter';
export { findNearestMarkerIndex } from './nearestMarker';
export { appendPhrase } from './notePhrase';
