import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { onServer } from '@/utils/serverAddress';

/** Fills its parent with a silent loop, and stays invisible until it has a frame to show. */
export function LoopingClip({ url }: { url: string }): ReactNode {
  const view = useRef<VideoView>(null);
  const [drawn, setDrawn] = useState(false);
  const player = useVideoPlayer({ uri: onServer(url), useCaching: true }, (created) => {
    created.loop = true;
    created.muted = true;
    // The member's own music must carry on.
    created.audioMixingMode = 'mixWithOthers';
    created.keepScreenOnWhilePlaying = false;
  });

  useEffect(() => {
    // Android's `play` returns a value, which React must not take for a clean-up.
    if (Platform.OS !== 'web') return void player.play();
    // expo-video leaves a browser's refusal to play uncaught. Here the still simply stays.
    const element = view.current?.nativeRef.current as HTMLVideoElement | undefined;
    element?.play().catch(() => setDrawn(false));
  }, [player]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { opacity: drawn ? 1 : 0 }]}>
      <VideoView
        ref={view}
        player={player}
        nativeControls={false}
        contentFit="contain"
        playsInline
        // Android's default surface ignores opacity and rounded corners.
        surfaceType="textureView"
        onFirstFrameRender={() => setDrawn(true)}
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
