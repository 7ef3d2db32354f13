export * from './polygons';
