import { type ClassValue, clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins Tailwind classes; the later of two conflicting classes applies. */
export function mergeClasses(...classes: ClassValue[]): string {
  return twMerge(clsx(classes));
}
