/** Adyar, Chennai: inside the seeded supervisor's territory. */
export const PREVIEW_POSITION = { lat: 13.0067, lng: 80.257 };
