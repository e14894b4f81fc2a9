/** The street and unit: drops the parts from the first later one without a digit, such as a city. */
export function getShortAddress(address: string): string {
  const parts = address.split(/\s*[,\n]\s*/);
  const cityIndex = parts.findIndex((part, index) => index > 0 && !/\d/.test(part));
  return (cityIndex === -1 ? parts : parts.slice(0, cityIndex)).join(', ');
}
