import { getDatePart, getTimePart, toDateTimeString, toInstant } from '@/domain/dates';
import type { InlineDateTimePickerProps } from '@/services/device-views';

export function DateTimeInput({ mode, value, onChange }: InlineDateTimePickerProps) {
  const dateTime = toDateTimeString(value);
  const parts = { date: getDatePart(dateTime), time: getTimePart(dateTime) };

  function changePart(input: HTMLInputElement) {
    if (!input.validity.valid) return;
    const nextParts = { ...parts, [mode]: input.value };
    onChange(toInstant(`${nextParts.date}T${nextParts.time}`));
  }

  return (
    <input
      type={mode}
      required
      min={mode === 'date' ? '1900-01-01' : undefined}
      max={mode === 'date' ? '2100-12-31' : undefined}
      aria-label={mode === 'date' ? 'Date picker' : 'Time picker'}
      defaultValue={parts[mode]}
      onChange={(event) => changePart(event.target)}
      className="my-4 min-h-16 w-full rounded-2xl border border-border bg-input px-5 text-2xl inter-semibold text-foreground"
    />
  );
}
