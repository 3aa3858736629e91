import type { Language } from '@studio/domain/language/language';
import { IMAGE_FILES } from '@studio/domain/media/endpoints';
import type { Paper } from '@studio/domain/papers/paper';
import { paperHtml } from '@studio/domain/papers/paperHtml';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../../accounts/hooks.ts';
import { useApi } from '../../api/api.ts';
import { Unreachable } from '../../api/http.ts';
import { useDevice } from '../../device/device.ts';
import { LANGUAGE_CHOICES, useLanguage } from '../../language/language.ts';
import { Button, ButtonRow, ErrorText, QueryView, Screen, Segmented } from '../../ui/index.ts';
import { PaperPreview } from './PaperPreview.tsx';
import { useText } from './text.ts';

const OUTPUTS = [
  { name: 'share', icon: Share, look: 'secondary' },
  { name: 'print', icon: Printer, look: 'primary' },
] as const;

/** The stamp goes inside the page, since a link that failed to load would print a document without it. */
async function fetchAsDataUrl(url: string): Promise<string> {
  const response = await fetch(url).catch(() => undefined);
  if (!response?.ok) throw new Unreachable();

  const bytes = Array.from(new Uint8Array(await response.arrayBuffer()), (byte) => String.fromCharCode(byte));
  return `data:image/webp;base64,${btoa(bytes.join(''))}`;
}

function OutputButtons({ paper }: { paper: Paper }): ReactElement {
  const t = useText();
  const api = useApi();
  const { printer } = useDevice();

  const output = useMutation({
    async mutationFn(name: 'share' | 'print') {
      const html = paperHtml(paper, await fetchAsDataUrl(api.mediaUrl(paper.stamp, IMAGE_FILES.thumbnail)));
      await (name === 'print' ? printer.print(html) : printer.sharePdf(html, paper.number));
    },
  });

  return (
    <>
      <ErrorText error={output.error} />
      <ButtonRow>
        {OUTPUTS.map(({ name, ...button }) => (
          <Button
            key={name}
            {...button}
            label={t(name)}
            isBusy={output.isPending && output.variables === name}
            onPress={() => output.mutate(name)}
          />
        ))}
      </ButtonRow>
    </>
  );
}

interface PaperScreenProps<Signed> {
  title: string;
  query: UseQueryResult<Signed>;
  toPaper(signed: Signed, language: Language, timeZone: string): Paper;
  /** What else can be done with the document, shown under it. */
  children(signed: Signed): ReactNode;
}

/** Previews, prints and shares a signed document, in either language. */
export function PaperScreen<Signed>({
  title,
  query,
  toPaper,
  children,
}: PaperScreenProps<Signed>): ReactElement {
  const { timeZone } = useAccount();
  const [language, setLanguage] = useState(useLanguage());
  const paper = query.data && toPaper(query.data, language, timeZone);

  return (
    <Screen title={title} footer={paper && <OutputButtons paper={paper} />}>
      <QueryView query={query} skeletonRows={6}>
        {(signed) => (
          <>
            <Segmented choices={LANGUAGE_CHOICES} value={language} onChange={setLanguage} />
            {paper && <PaperPreview paper={paper} />}
            {children(signed)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
