export const AREA_JOBS = {};
