import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { onServer } from '@/utils/serverAddress';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'contentPosition'> {
  url: string;
  /** Leave out when the text beside it says the same. */
  description?: string;
}

/** An image from the server, kept on the phone for offline use. */
export function Picture({ url, description = '', ...props }: Props): ReactNode {
  return (
    <Image
      source={{ uri: onServer(url) }}
      recyclingKey={url}
      cachePolicy="memory-disk"
      accessibilityLabel={description}
      {...props}
    />
  );
}
