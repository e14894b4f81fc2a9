import { addDays } from '../dates';
import type { Truck } from '../schemas/fleet';
import { compareByDueDate } from '../sorting';

export const RENEWAL_NOTICE_DAYS = 30;

export interface TruckRenewal {
  truck: Truck;
  kind: 'registration' | 'insurance';
  dueDate: string;
}

/** The renewals that have a date, earliest first. */
export function getRenewals(trucks: readonly Truck[]): TruckRenewal[] {
  const renewals: TruckRenewal[] = [];
  for (const truck of trucks) {
    const { registrationDueDate, insuranceDueDate } = truck;
    if (registrationDueDate)
      renewals.push({ truck, kind: 'registration', dueDate: registrationDueDate });
    if (insuranceDueDate) renewals.push({ truck, kind: 'insurance', dueDate: insuranceDueDate });
  }
  return renewals.sort(compareByDueDate);
}

/** The renewals of active trucks that are past due or due within RENEWAL_NOTICE_DAYS. */
export function getDueRenewals(trucks: readonly Truck[], today: string): TruckRenewal[] {
  const lastDate = addDays(today, RENEWAL_NOTICE_DAYS);
  return getRenewals(trucks).filter(({ truck, dueDate }) => truck.active && dueDate <= lastDate);
}
