export * from './arrays';
export * from './calendarDate';
export * from './fields';
export * from './paging';
