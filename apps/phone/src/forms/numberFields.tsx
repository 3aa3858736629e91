import { formatNumber, parseTypedNumber } from '@studio/domain/language/typing';
import { CURRENCIES, CURRENCY_DECIMALS, type Currency, type Money } from '@studio/domain/money/money';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { get, useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Inline, Segmented, space, Stack, Text, useCommonText } from '../ui/index.ts';
import { Input } from '../ui/Input.tsx';
import { Field, FieldBox, type FieldProps } from './Field.tsx';

const CURRENCY_CHOICE_WIDTH = 128;

function unitsIn(typed: string, decimals: number): number | null {
  return typed.trim() ? parseTypedNumber(typed, decimals) : null;
}

/** What was typed, for as long as it still means the form's value. A value set from outside is formatted. */
function textToShow(typed: string, units: number | null, decimals: number): string {
  if (Object.is(unitsIn(typed, decimals), units)) return typed;
  return units === null ? '' : formatNumber(units, decimals);
}

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The value counts the smallest unit: with 2 decimals, typing 12.5 gives 1250. */
  decimals?: number;
}

/** Its value is null while it is empty. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  decimals = 0,
  ...labelling
}: NumberFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState(() => textToShow('', value ?? null, decimals));

  function type(text: string): void {
    setTyped(text);
    onChange(unitsIn(text, decimals));
  }

  // When the currency changes, a typed 500 must become $500 and not 500 cents.
  const readAgain = useEffectEvent(() => {
    if (typed) onChange(unitsIn(typed, decimals));
  });
  useEffect(() => readAgain(), [decimals]);

  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <FieldBox hasError={fieldState.invalid}>
        <Input
          ref={ref}
          aria-label={labelling.label}
          inputMode={decimals > 0 ? 'decimal' : 'numeric'}
          value={textToShow(typed, value ?? null, decimals)}
          onChangeText={type}
        />
      </FieldBox>
    </Field>
  );
}

interface MoneyFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Takes the choice of currency away. */
  fixedCurrency?: Currency;
}

/** Its value is `{ amount, currency }`, or null while it is empty. */
export function MoneyField<Values extends FieldValues>({
  control,
  name,
  fixedCurrency,
  ...labelling
}: MoneyFieldProps<Values>): ReactElement {
  const t = useCommonText();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const money: Money | null | undefined = value;
  const [entry, setEntry] = useState<{ typed: string; currency: Currency }>({ typed: '', currency: 'IQD' });

  const currency = fixedCurrency ?? money?.currency ?? entry.currency;
  const text = textToShow(entry.typed, money?.amount ?? null, CURRENCY_DECIMALS[currency]);

  function enter(typed: string, chosen: Currency): void {
    const amount = unitsIn(typed, CURRENCY_DECIMALS[chosen]);
    setEntry({ typed, currency: chosen });
    onChange(amount === null ? null : { amount, currency: chosen });
  }

  return (
    <Field {...labelling} error={fieldState.error?.message ?? get(fieldState.error, 'amount.message')}>
      <Inline>
        <Stack grow>
          <FieldBox hasError={fieldState.invalid}>
            <Input
              ref={ref}
              aria-label={labelling.label}
              inputMode={currency === 'USD' ? 'decimal' : 'numeric'}
              value={text}
              onChangeText={(typed) => enter(typed, currency)}
            />
            {fixedCurrency && (
              <View style={{ paddingEnd: space.md }}>
                <Text color="muted">{t(fixedCurrency)}</Text>
              </View>
            )}
          </FieldBox>
        </Stack>
        {!fixedCurrency && (
          <View style={{ width: CURRENCY_CHOICE_WIDTH }}>
            <Segmented
              choices={CURRENCIES.map((choice) => ({ value: choice, label: t(choice) }))}
              value={currency}
              onChange={(chosen) => enter(text, chosen)}
            />
          </View>
        )}
      </Inline>
    </Field>
  );
}
