export const CUSTOMER_JOBS = {};
