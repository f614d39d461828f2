import { useIsFocused } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Picture } from '@/components/ui/Picture';
import { colors, space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { LoopingClip } from './LoopingClip';

interface Props {
  name: string;
  stillUrl?: string;
  videoUrl?: string;
  /** It is as wide as its parent and 4:3, unless this gives it a height. */
  style?: StyleProp<ViewStyle>;
}

/** An exercise on a loop. Its still shows while it loads, offline and under reduced motion. */
export function Demonstration({ name, stillUrl, videoUrl, style }: Props): ReactNode {
  const reducedMotion = useReducedMotion();
  const online = useOnline();
  const inFront = useIsFocused();
  const [chosen, setChosen] = useState<boolean>();
  const playing = chosen ?? !reducedMotion;
  const clip = online ? videoUrl : undefined;
  const sized = StyleSheet.flatten(style)?.height !== undefined;

  return (
    <View style={[styles.stage, !sized && styles.shape, style]}>
      {stillUrl ? (
        <Picture
          url={stillUrl}
          description={`Demonstration of ${name}`}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <IconTile icon={Dumbbell} accent="secondary" large />
      )}
      {!!clip && playing && inFront && <LoopingClip key={clip} url={clip} />}
      {!!clip && (
        <IconButton
          icon={playing ? Pause : Play}
          label={playing ? 'Pause demonstration' : 'Play demonstration'}
          tone="soft"
          onPress={() => setChosen(!playing)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  shape: { aspectRatio: 4 / 3 },
  toggle: { position: 'absolute', right: space.gap, bottom: space.gap },
});
