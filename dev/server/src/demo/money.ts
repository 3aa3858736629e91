import type { Money } from '@studio/domain/money/money';

export const dinars = (amount: number): Money => ({ amount, currency: 'IQD' });
export const dollars = (whole: number): Money => ({ amount: whole * 100, currency: 'USD' });
