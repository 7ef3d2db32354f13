export * from './polygons';
export * from './zoneAt';
