/** Where the simulated device is, relative to the user's city. */
export type GpsPreset = 'center' | 'north' | 'outside';

// The side panel and the phone are separate documents, so they share these through localStorage.
const PERMISSION_KEY = 'preview:locationPermission';
const PRESET_KEY = 'preview:gpsPreset';

export const isLocationDenied = () => localStorage.getItem(PERMISSION_KEY) === 'denied';

export function setLocationDenied(isDenied: boolean) {
  localStorage.setItem(PERMISSION_KEY, isDenied ? 'denied' : 'granted');
}

export const getGpsPreset = () => (localStorage.getItem(PRESET_KEY) ?? 'center') as GpsPreset;

export function setGpsPreset(preset: GpsPreset) {
  localStorage.setItem(PRESET_KEY, preset);
}
