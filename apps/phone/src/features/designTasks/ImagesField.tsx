import { DESIGN_IMAGE_UPLOAD, MAX_DESIGN_IMAGES } from '@studio/domain/designTasks/designTask';
import { mediaLink } from '@studio/domain/media/endpoints';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { Field, type FieldProps } from '../../forms/Field.tsx';
import { AttachedImages } from '../attachments/AttachedImages.tsx';
import { attachment, useSendAttachments } from '../attachments/attachment.ts';
import { ImageTools } from '../attachments/ImageTools.tsx';

/** Each is still on the phone, or already saved. */
export const formImages = z.array(z.union([attachment, mediaLink])).max(MAX_DESIGN_IMAGES);

type FormImages = z.infer<typeof formImages>;

/** The function uploads those that are new, and gives every image's media id. */
export function useSendImages(taskId: string): (images: FormImages) => Promise<string[]> {
  const send = useSendAttachments(DESIGN_IMAGE_UPLOAD, taskId);

  return async (images) => {
    await send(images.filter((image) => 'file' in image));
    return images.map(({ id }) => id);
  };
}

export function ImagesField<Values extends FieldValues>({
  control,
  name,
  ...labelling
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const images: FormImages = field.value;

  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <AttachedImages images={images} onImagesChange={field.onChange} />
      <ImageTools
        count={images.length}
        limit={MAX_DESIGN_IMAGES}
        onAdd={(added) => field.onChange([...images, ...added])}
      />
    </Field>
  );
}
