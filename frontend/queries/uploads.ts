import { uploadApi, type UploadKind } from '@gym/domain/contracts/uploads';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { callerFor } from '@/services/api';
import { pickMedia } from '@/services/pickMedia';

const call = callerFor(uploadApi);

export const UPLOADS = {
  newsImage: { kind: 'image', route: 'POST /uploads/news-images' },
  cover: { kind: 'image', route: 'POST /uploads/covers' },
  video: { kind: 'video', route: 'POST /uploads/videos' },
} as const satisfies Record<string, { kind: UploadKind; route: keyof typeof uploadApi }>;
export type UploadPurpose = keyof typeof UPLOADS;

export interface Upload {
  /** Opens the picker, then sends what was chosen. */
  start: () => void;
  cancel: () => void;
  /** 0 to 100 while a file is on its way. */
  percent: number | undefined;
  problem: string | undefined;
}

export function useUpload(purpose: UploadPurpose, onStored: (url: string) => void): Upload {
  const { kind, route } = UPLOADS[purpose];
  const [percent, setPercent] = useState<number>();
  const sending = useRef<AbortController>(undefined);
  useEffect(() => () => sending.current?.abort(), []);

  const { mutate, reset, error } = useMutation({
    async mutationFn() {
      const form = await pickMedia(kind);
      if (!form) return undefined;
      sending.current = new AbortController();
      setPercent(0);
      // A large video takes minutes, so the progress bar and Cancel stand in for the time-out.
      return call(route, {
        form,
        timeout: 0,
        signal: sending.current.signal,
        onUploadProgress: ({ progress = 0 }) => setPercent(progress * 100),
      });
    },
    onSuccess: (stored) => stored && onStored(stored.url),
    onSettled: () => setPercent(undefined),
    meta: { formShowsError: true },
  });

  return {
    start: () => mutate(),
    cancel() {
      reset();
      sending.current?.abort();
    },
    percent,
    problem: error?.message,
  };
}
