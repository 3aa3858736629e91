import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { InputOf } from '@studio/domain/api/endpoint';
import type { Named } from '@studio/domain/api/fields';
import {
  analysePriceFile,
  confirmPriceFile,
  listPrograms,
  type PriceAnalysis,
} from '@studio/domain/programs/endpoints';
import { MAX_PRICE_FILE_BYTES, MAX_PRICE_FILE_MEGABYTES } from '@studio/domain/programs/prices';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useApi } from '../../api/api.ts';
import { ApiError } from '../../api/http.ts';
import { useDevice } from '../../device/device.ts';
import { Picker } from '../../forms/index.ts';
import { Button, EmptyState, ErrorText, Screen, Stack, useToast, WriteButton } from '../../ui/index.ts';
import { Analysis } from './Analysis.tsx';
import { useText } from './text.ts';

interface AnalysedFile {
  analysis: PriceAnalysis;
  confirmation: InputOf<typeof confirmPriceFile>;
}

export function PriceFileScreen({ route }: StaticScreenProps<{ program?: Named }>): ReactElement {
  const t = useText();
  const api = useApi();
  const toast = useToast();
  const navigation = useNavigation();
  const { pickDocument } = useDevice();
  const [program, setProgram] = useState(route.params.program);
  const [lastAnalysed, setLastAnalysed] = useState<AnalysedFile>();
  // An analysis compares the file with one program's prices, so it is of no use for another.
  const analysed = lastAnalysed?.confirmation.programId === program?.id ? lastAnalysed : undefined;

  async function chooseAndAnalyse(programId: string): Promise<void> {
    const picked = await pickDocument();
    if (!picked) return;

    setLastAnalysed(undefined);
    if (picked.size > MAX_PRICE_FILE_BYTES) {
      throw new ApiError(413, {
        code: 'too_large',
        message: t('tooLarge', { megabytes: MAX_PRICE_FILE_MEGABYTES }),
      });
    }

    const request = { programId, file: await picked.bytes() };
    setLastAnalysed({
      analysis: await api.call(analysePriceFile, request),
      confirmation: { ...request, id: randomUUID(), fileName: picked.name },
    });
  }

  function close(): void {
    toast(t('confirmed'));
    navigation.goBack();
  }

  const choosing = useMutation({ mutationFn: chooseAndAnalyse });
  const mayConfirm = analysed && analysed.analysis.rows.length > 0;

  const footer = (
    <Stack gap="xs">
      <ErrorText error={choosing.error} />
      {mayConfirm && (
        <WriteButton
          label={t('confirm')}
          endpoint={confirmPriceFile}
          input={analysed.confirmation}
          onDone={close}
        />
      )}
      <Button
        look={mayConfirm ? 'plain' : 'primary'}
        label={t(analysed ? 'chooseAnother' : 'chooseFile')}
        isBusy={choosing.isPending}
        disabledBecause={program ? undefined : t('chooseProgram')}
        onPress={() => program && choosing.mutate(program.id)}
      />
    </Stack>
  );

  return (
    <Screen title={t('priceFile')} canRefresh={false} footer={footer}>
      <Picker
        label={t('program')}
        endpoint={listPrograms}
        filters={{}}
        emptyHint={t('addProgramFirst')}
        chosen={program}
        onPick={setProgram}
      />
      {analysed ? (
        <Analysis
          key={analysed.confirmation.id}
          fileName={analysed.confirmation.fileName}
          analysis={analysed.analysis}
        />
      ) : (
        <EmptyState icon={FileSpreadsheet} title={t('whichFile')} hint={t('whichFileHint')} />
      )}
    </Screen>
  );
}
