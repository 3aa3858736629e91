import { formatMoney } from '@studio/domain/money/money';
import { render, screen } from '@testing-library/react-native';
import { Text } from './Text.tsx';

test('a headline amount has an ordinary space at which to break', async () => {
  await render(<Text variant="figure">{formatMoney({ amount: 19_632_489, currency: 'IQD' }, 'en')}</Text>);

  expect(screen.getByText(/IQD/).children).toEqual(['19,632,489 IQD']);
});
