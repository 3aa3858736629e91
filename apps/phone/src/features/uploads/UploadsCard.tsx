import type { ReactElement } from 'react';
import { Card, Section } from '../../ui/index.ts';
import { useText } from './text.ts';
import { UploadProgress } from './UploadProgress.tsx';
import { useVideoUploads } from './uploadQueue.ts';

export function UploadsCard(): ReactElement | null {
  const t = useText();
  const uploads = useVideoUploads();
  if (uploads.length === 0) return null;

  return (
    <Section title={t('uploads')}>
      {uploads.map((upload) => (
        <Card key={upload.id}>
          <UploadProgress upload={upload} />
        </Card>
      ))}
    </Section>
  );
}
