import type { Endpoint } from '@studio/domain/api/endpoint';
import type { spreadsheet } from '@studio/domain/spreadsheets/spreadsheet';
import { useMutation } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { useApi } from '../api/api.ts';
import { useDevice } from '../device/device.ts';
import { defineText } from '../language/defineText.ts';
import { Button } from './Button.tsx';
import { Stack } from './layout.tsx';
import { ErrorText } from './states.tsx';

const useText = defineText({ export: { en: 'Export to Excel', ar: 'تصدير إلى إكسل' } });

interface ExportButtonProps<Input extends z.ZodObject> {
  endpoint: Endpoint<Input, typeof spreadsheet>;
  input: z.input<Input>;
}

/** Fetches a spreadsheet and opens the share sheet with it. */
export function ExportButton<Input extends z.ZodObject>({
  endpoint,
  input,
}: ExportButtonProps<Input>): ReactElement {
  const t = useText();
  const api = useApi();
  const { shareSpreadsheet } = useDevice();
  const sharing = useMutation({ mutationFn: async () => shareSpreadsheet(await api.call(endpoint, input)) });

  return (
    <Stack gap="xs">
      <Button
        look="secondary"
        icon={FileSpreadsheet}
        label={t('export')}
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
      <ErrorText error={sharing.error} />
    </Stack>
  );
}
