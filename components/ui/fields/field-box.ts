import { cva } from 'class-variance-authority';

export const getFieldBoxClasses = cva(
  'min-h-[54px] flex-row items-center gap-2.5 rounded-2xl border bg-input px-4',
  {
    variants: {
      state: { idle: 'border-border', focused: 'border-brand', invalid: 'border-danger' },
    },
  },
);
