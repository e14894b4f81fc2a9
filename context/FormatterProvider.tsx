import type { PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { createFormatter, type Formatter } from '@/domain/formatter';

import { createRequiredContext } from './required-context';
import { useServices } from './services-context';
import { useAppStore } from './StoreProvider';

const [FormatterContext, useFormatter] = createRequiredContext<Formatter>('FormatterContext');
export { useFormatter };

export function FormatterProvider({ children }: PropsWithChildren) {
  const { region } = useServices();
  const currency = useStore(useAppStore(), (state) => state.document?.profile.currency);
  const formatter = createFormatter({ ...region, currency: currency ?? region.currency });

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
