export const FIRST_NAMES = (
  'Aisha Ben Carmen Chris Dmitri Élodie Farah Grace Hank Imani Jorge Karen Liam Maya Noah Olivia ' +
  'Priya Quinn Rosa Stefan Tanya Uma Victor Wendy Xavier Yuki Zoe Arthur Bianca Colin Denise'
).split(' ');

export const LAST_NAMES = (
  'Abbott Alvarez Baker Bennett Chen Collins Dawson Ellis Fischer Foster Garcia Greene Haddad ' +
  'Hughes Jensen Kim Larsen Lopez Meyer Moreau Nakamura Nguyen Núñez O’Brien Patel Petrov Reyes ' +
  'Rossi Schultz Silva Singh Sullivan Thompson Tran Vance Walker Webb Young Zimmer Park Novak'
).split(' ');

export const STREET_NAMES = (
  'Alder St,Linden Way,Vine Ave,Birch Ln,Quarry Rd,Mill Ct,Canal St,Maple Dr,Orchard Ave,' +
  'Ridge Rd,Cedar Pl,Lakeview Dr,Prospect St,Willow Bend,Union Ave,Foxglove Ln,Station Rd'
).split(',');

export const TOWN_NAMES = ['Springfield', 'Springfield', 'Springfield', 'Fairview', 'Oak Hill'];

/** The customers of today's first jobs, in order. */
export const FEATURED_CUSTOMERS = [
  { name: 'Ray Okafor', address: '66 Linden Way, Springfield' },
  { name: 'Pinecrest Properties', address: '90 Harbor Rd, Springfield' },
  { name: 'Sam Duarte', address: '301 Vine Ave, Springfield' },
  { name: 'Dana Whitfield', address: '418 Alder St, Springfield' },
  { name: 'Mina Ito', address: '12 Birch Ln, Springfield' },
  { name: 'Jan Kowal', address: '5 Quarry Rd, Fairview' },
  { name: 'Lena Brandt', address: '7 Mill Ct, Springfield' },
];

/** The first is also a featured customer. */
export const COMMERCIAL_CUSTOMERS = [
  { name: 'Pinecrest Properties', address: '90 Harbor Rd, Springfield' },
  { name: 'Springfield Housing Trust', taxExempt: true },
  { name: 'Northside Storage' },
];

export const COMPANY_SUFFIXES = ['Realty', 'Builders', 'Property Group', 'Estate Sales'];

export const CREW_NAMES = (
  'Marcus Hill,Teo Ramos,Jess Porter,Andre Cole,Nina Walsh,Owen Price,Luis Vega,Kai Turner,' +
  'Bree Santos,Dev Shah,Cal Morgan,Rita Lowe,Eli Brooks,Tess Yang'
).split(',');

export const JOB_NOTES = [
  'Side gate, code 4417',
  'Everything is in the garage',
  'Second floor, no elevator',
  'Dog in the yard, call first',
  'Park in the alley',
  'Curbside, no need to knock',
];

export const CUSTOMER_NOTES = ['Prefers texts', 'Referred by a neighbor', 'Mornings are best'];

export const FACILITY_NAMES = ['County transfer station', 'Eastside landfill', 'GreenCycle depot'];
