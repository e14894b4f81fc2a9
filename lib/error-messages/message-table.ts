import type { Formatter } from '@/domain/formatter';

export type MessageTable<Errors> = {
  [Code in keyof Errors]: (details: Errors[Code], formatter: Formatter) => string;
};
