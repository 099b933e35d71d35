// Values that the API gives as two fields, of which either both are set or neither is.

/** @param {{ lat?: number | null, lng?: number | null }} row @returns {import('./types.js').Pin | null} */
export const pinIn = ({ lat = null, lng = null }) => (lat === null || lng === null ? null : { lat, lng });

/** @param {{ slotStart: string | null, slotEnd: string | null }} row @returns {import('./types.js').Slot | null} */
export const slotIn = ({ slotStart, slotEnd }) => (slotStart && slotEnd ? { slotStart, slotEnd } : null);
