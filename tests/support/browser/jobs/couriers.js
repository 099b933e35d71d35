export const COURIER_JOBS = {};
