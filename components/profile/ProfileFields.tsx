import type { Control } from 'react-hook-form';

import { Columns } from '@/components/ui/Columns';
import { ChoiceField } from '@/components/ui/fields/ChoiceField';
import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import { QuantityField } from '@/components/ui/fields/QuantityField';
import { TaxRateField } from '@/components/ui/fields/TaxRateField';
import { TextField } from '@/components/ui/fields/TextField';
import { Text } from '@/components/ui/Text';
import { listCurrencies } from '@/domain/currencies';
import type { BusinessProfile } from '@/domain/schemas/profile';
import { CURRENCY_LOCKED_MESSAGE } from '@/lib/error-messages/profile-messages';

import { LogoField } from './LogoField';

const CURRENCY_OPTIONS = listCurrencies().map(({ code, name }) => ({
  value: code,
  label: `${code} – ${name}`,
  shortLabel: code,
}));

interface ProfileFieldsProps {
  control: Control<BusinessProfile>;
  logoFailureMessage: string;
  /** Shown in place of the currency picker. */
  lockedCurrency?: string;
}

/** The fields that Setup and the business profile in Settings share. */
export function ProfileFields({ control, logoFailureMessage, lockedCurrency }: ProfileFieldsProps) {
  return (
    <>
      <LogoField control={control} name="logoUri" failureMessage={logoFailureMessage} />
      <TextField
        control={control}
        name="name"
        label="Business name"
        kind="title"
        isRequired
        hasNextInput
      />
      <TextField control={control} name="phone" label="Phone" kind="phone" hasNextInput />
      <TextField
        control={control}
        name="email"
        label="Email"
        kind="email"
        hasNextInput
        placeholder="you@example.com"
      />
      <TextField control={control} name="address" label="Business address" kind="address" />
      <Columns>
        <TaxRateField control={control} name="taxRatePct" />
        {lockedCurrency ? (
          <FieldFrame label="Currency">
            <Text variant="row" className="py-4">
              {lockedCurrency}
            </Text>
          </FieldFrame>
        ) : (
          <ChoiceField
            control={control}
            name="currency"
            label="Currency"
            options={CURRENCY_OPTIONS}
          />
        )}
      </Columns>
      {lockedCurrency ? <Text variant="detail">{CURRENCY_LOCKED_MESSAGE}</Text> : null}
      <Columns>
        <TextField control={control} name="invoicePrefix" label="Invoice prefix" kind="code" />
        <QuantityField
          control={control}
          name="paymentTermsDays"
          label="Payment terms"
          decimalCount={0}
          suffix="days"
        />
      </Columns>
    </>
  );
}
