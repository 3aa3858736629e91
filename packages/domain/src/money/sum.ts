export function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

export function totalOf(rows: { amount: number }[]): number {
  return sum(rows.map(({ amount }) => amount));
}
