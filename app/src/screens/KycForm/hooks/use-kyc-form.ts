import { zodResolver } from '@hookform/resolvers/zod';
import { getMe } from '@sycee/domain/api/auth';
import { getMyKyc, isOfAge, kycDetailsSchema, submitKyc } from '@sycee/domain/api/kyc';
import { hasCode } from '@sycee/domain/errors';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { refresh, useApi } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { usePhoto } from './use-photo';

export type KycForm = ReturnType<typeof useKycForm>;

export function useKycForm() {
  const { api, queryClient } = useServices();
  const mine = useApi(getMyKyc).data;
  const [step, setStep] = useState(1);
  const details = useForm({
    resolver: zodResolver(
      kycDetailsSchema.refine(({ dob }) => isOfAge(dob, new Date(api.serverNow())), {
        path: ['dob'],
      }),
    ),
    defaultValues: {
      legalName: '',
      country: '',
      dob: '',
      idType: 'passport',
      idNumber: '',
      ...mine?.submission,
    },
  });
  const photos = { front: usePhoto('front'), back: usePhoto('back'), selfie: usePhoto('selfie') };
  const sending = useTask();

  async function send(): Promise<void> {
    try {
      await api.call(submitKyc, { body: details.getValues() });
    } catch (error) {
      // The server forgets photos after a day.
      if (hasCode(error, 'kyc_photos_missing')) {
        for (const photo of Object.values(photos)) photo.discard();
        setStep(2);
      }
      throw error;
    } finally {
      // Also after a lost reply, since the submission may have arrived.
      await refresh(queryClient, [getMyKyc, getMe]);
    }
  }

  return {
    step,
    setStep,
    details,
    photos,
    sending,
    submit: () => sending.run(send),
    submitted: mine?.status === 'pending' || mine?.status === 'approved',
    touched: details.formState.isDirty || Object.values(photos).some(({ file }) => file),
  };
}
