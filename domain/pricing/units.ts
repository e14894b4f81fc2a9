export const LOAD_UNIT = 'load';
export const DEFAULT_UNIT = 'each';

/** The units that the line editor offers, each with its plural. */
export const UNIT_PLURALS = new Map([
  [DEFAULT_UNIT, 'each'],
  [LOAD_UNIT, 'loads'],
  ['yd³', 'yd³'],
  ['m³', 'm³'],
  ['hour', 'hours'],
  ['flight', 'flights'],
  ['bag', 'bags'],
  ['ton', 'tons'],
  ['lb', 'lb'],
  ['kg', 'kg'],
  ['mile', 'miles'],
  ['km', 'km'],
]);
