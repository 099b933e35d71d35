export const PROMOTION_JOBS = {};
