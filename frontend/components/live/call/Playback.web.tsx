import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { VideoProps } from './Playback';

const FILL: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };

export function Video({ track, label, mirrored }: VideoProps): ReactNode {
  const element = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (element.current && track) element.current.srcObject = new MediaStream([track]);
  }, [track]);
  const style = { ...FILL, transform: mirrored ? 'scaleX(-1)' : undefined };
  return <video ref={element} aria-label={label} autoPlay muted playsInline style={style} />;
}

/** Apart from the picture, because a video element stays silent until its first frame. */
export function Sound({ track }: { track: MediaStreamTrack }): ReactNode {
  const element = useRef<HTMLAudioElement>(null);
  const [blocked, setBlocked] = useState(false);

  // Safari wants a tap before it plays sound to someone who refused the microphone.
  function play(): void {
    setBlocked(false);
    element.current?.play().catch(({ name }: Error) => setBlocked(name === 'NotAllowedError'));
  }

  useEffect(() => {
    if (element.current) element.current.srcObject = new MediaStream([track]);
    play();
  }, [track]);

  return (
    <>
      <audio ref={element} />
      {blocked && (
        <Button compact kind="light" icon={Volume2} label="Turn sound on" onPress={play} />
      )}
    </>
  );
}
