export const HOURS_JOBS = {};
