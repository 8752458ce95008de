import { zodResolver } from '@hookform/resolvers/zod';
import type { DriverProfile } from '@porukam/api';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage, getFieldErrorMessage } from '../../../lib/error-messages';
import type { PickedImage } from '../../../platform';
import { useSaveDriverProfile, useUploadLicencePhoto } from '../../../queries/driver';

/** Checks only presence. The server normalizes and validates the plate and the licence number. */
function createSchema(t: TFunction, hasLicencePhoto: boolean) {
  const requiredText = z.string().trim().min(1, t('driver.application.required'));
  return z.object({
    carMake: requiredText,
    carModel: requiredText,
    carColor: z.string().min(1, t('driver.application.colorRequired')),
    plate: requiredText,
    licenceNo: requiredText,
    photo: z
      .custom<PickedImage | null>()
      .refine((photo) => hasLicencePhoto || photo, t('driver.application.photoRequired')),
  });
}

export type ApplicationValues = z.infer<ReturnType<typeof createSchema>>;

export function useApplicationForm(profile: DriverProfile | null) {
  const { t } = useTranslation();
  const saveProfile = useSaveDriverProfile();
  const uploadPhoto = useUploadLicencePhoto();
  const schema = createSchema(t, profile?.hasLicencePhoto ?? false);
  const form = useForm<ApplicationValues>({
    resolver: zodResolver(schema),
    defaultValues: {
      carMake: profile?.carMake ?? '',
      carModel: profile?.carModel ?? '',
      carColor: profile?.carColor ?? '',
      plate: profile?.plate ?? '',
      licenceNo: profile?.licenceNo ?? '',
      photo: null,
    },
  });

  function showError(error: unknown) {
    const fieldErrors = schema.keyof().options.flatMap((name) => {
      const message = getFieldErrorMessage(error, name);
      return message ? [{ name, message }] : [];
    });
    fieldErrors.forEach(({ name, message }, index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fieldErrors.length === 0) form.setError('root', { message: getErrorMessage(error) });
  }

  const submitForm = form.handleSubmit(async ({ photo, ...details }) => {
    try {
      await saveProfile.mutateAsync(details);
      if (photo) {
        const body = new FormData();
        body.append('photo', photo.file);
        await uploadPhoto.mutateAsync(body);
      }
    } catch (error) {
      showError(error);
    }
  });

  return { form, submitForm };
}

export type ApplicationForm = ReturnType<typeof useApplicationForm>;
