export * from './calendarDate';
export * from './fields';
export * from './paging';
