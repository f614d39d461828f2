import { CameraView } from 'expo-camera';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { asNative, nativeWebRtc, webRtc } from '@/services/live/webRtc';

export interface VideoProps {
  /** Without one, the phone's front camera. */
  track?: MediaStreamTrack;
  label: string;
  mirrored?: boolean;
}

function TrackVideo({
  track,
  label,
  mirrored,
}: VideoProps & { track: MediaStreamTrack }): ReactNode {
  const { RTCView } = nativeWebRtc();
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const stream = webRtc.newStream([track]);
    setUrl(asNative(stream).toURL());
    return () => webRtc.release(stream, false);
  }, [track]);
  return (
    <RTCView
      aria-label={label}
      streamURL={url}
      mirror={mirrored}
      objectFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function Video({ track, ...props }: VideoProps): ReactNode {
  if (track) return <TrackVideo track={track} {...props} />;
  return <CameraView aria-label={props.label} facing="front" style={StyleSheet.absoluteFill} />;
}

/** A phone plays what it receives without being asked. */
export function Sound(_props: { track: MediaStreamTrack }): ReactNode {
  return null;
}
