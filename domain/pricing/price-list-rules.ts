import { MAX_EXTRA_COUNT, MAX_LOAD_STEP_COUNT } from '@/constants/limits';

import { DomainError } from '../errors/domain-error';
import { type Identified, removeRecord, upsertRecord } from '../records';
import type { Rule } from '../rule';
import type { BusinessDocument } from '../schemas/document';
import type { Extra, LoadStep, PriceList } from '../schemas/price-list';
import { getPriceList } from './suggested-price-list';

function updatePriceList(document: BusinessDocument, changes: Partial<PriceList>) {
  return { ...document, priceList: { ...getPriceList(document), ...changes } };
}

/** Names must be unique, because a line refers to its entry by description. */
function upsertEntry<Entry extends Identified>(
  entries: Entry[],
  entry: Entry,
  { getName, maxCount }: { getName: (entry: Entry) => string; maxCount: number },
): Entry[] {
  const name = getName(entry);
  const otherEntries = removeRecord(entries, entry.id);
  if (otherEntries.some((other) => getName(other).toLowerCase() === name.toLowerCase())) {
    throw new DomainError('priceNameTaken', `another entry has name (${name})`, { name });
  }
  if (otherEntries.length >= maxCount) {
    throw new DomainError('priceListFull', `entry count exceeds ${maxCount}`, { maxCount });
  }
  return upsertRecord(entries, entry);
}

export const acceptSuggestedPrices: Rule<null> = (document) =>
  document.priceList ? document : updatePriceList(document, {});

export const saveLoadStep: Rule<LoadStep> = (document, step) => {
  const loadSteps = upsertEntry(getPriceList(document).loadSteps, step, {
    getName: ({ label }) => label,
    maxCount: MAX_LOAD_STEP_COUNT,
  });
  loadSteps.sort((left, right) => left.fraction - right.fraction);
  return updatePriceList(document, { loadSteps });
};

export const saveExtra: Rule<Extra> = (document, extra) => {
  const extras = upsertEntry(getPriceList(document).extras, extra, {
    getName: ({ name }) => name,
    maxCount: MAX_EXTRA_COUNT,
  });
  return updatePriceList(document, { extras });
};

/** entryId identifies a load step or an extra, as it does in deletePriceEntry. */
export const setEntryPrice: Rule<{ entryId: string; price: number }> = (document, input) => {
  const { loadSteps, extras } = getPriceList(document);
  const applyPrice = <Entry extends Identified>(entry: Entry) =>
    entry.id === input.entryId ? { ...entry, price: input.price } : entry;
  return updatePriceList(document, {
    loadSteps: loadSteps.map(applyPrice),
    extras: extras.map(applyPrice),
  });
};

export const deletePriceEntry: Rule<string> = (document, entryId) => {
  const { loadSteps, extras } = getPriceList(document);
  return updatePriceList(document, {
    loadSteps: removeRecord(loadSteps, entryId),
    extras: removeRecord(extras, entryId),
  });
};

export const setFullLoadVolume: Rule<Pick<PriceList, 'fullLoadYd3'>> = updatePriceList;
