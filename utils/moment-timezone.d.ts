declare module 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js' {
  export { default } from 'moment-timezone';
}
declare module 'moment/locale/*';
