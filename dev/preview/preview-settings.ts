/** The preview's switches live in localStorage, which the phone frame and the panel share. */
export const SWITCH_LABELS = {
  denyNotifications: 'Notifications denied',
  denyPhotos: 'Photos and camera denied',
  failReads: 'Storage reads fail',
  failWrites: 'Storage writes fail',
  stallWrites: 'Storage writes never finish',
};

export type SwitchName = keyof typeof SWITCH_LABELS;
export const SWITCH_NAMES = Object.keys(SWITCH_LABELS) as SwitchName[];

export const isSwitchOn = (name: SwitchName) => localStorage.getItem(name) === 'true';
export const setSwitch = (name: SwitchName, isOn: boolean) => localStorage.setItem(name, `${isOn}`);

export const getPreviewTime = () => Date.now() + Number(localStorage.getItem('clockOffsetMs'));

/** The clock keeps running from now. */
export function setPreviewTime(now: Date) {
  localStorage.setItem('clockOffsetMs', String(now.getTime() - Date.now()));
}

export function assertSwitchOff(name: 'failReads' | 'failWrites') {
  if (isSwitchOn(name)) throw new Error(`the preview switch ${name} is on`);
}

/** Rejects while failWrites is on, and never settles while stallWrites is on. */
export async function applyWriteSwitches() {
  assertSwitchOff('failWrites');
  if (isSwitchOn('stallWrites')) await new Promise(() => {});
}
