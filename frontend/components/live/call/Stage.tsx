import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LoopingClip } from '@/components/exercises/LoopingClip';
import { space } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import type { CallState, Participant } from '@/services/live/LiveCall';
import { OFFLINE_MESSAGE } from '@/utils/errors';
import { Sound, Video } from './Playback';
import { NoPicture, Tile, type TileSize } from './Tile';

function Picture({ name, connected, camera, video, clipUrl }: Participant): ReactNode {
  if (clipUrl) return <LoopingClip url={clipUrl} />;
  if (!connected) return <NoPicture waitingFor="Connecting…" />;
  return camera && video ? <Video track={video} label={`${name}'s video`} /> : <NoPicture />;
}

/** A member's screen is mostly the coach. The coach's is an even grid. */
function tileSizes(
  { others, camera }: CallState,
  isCoach: boolean,
): Record<'own' | 'other', TileSize> {
  if (!isCoach) {
    const own = camera ? 38 : 24;
    return {
      own: { width: '100%', height: `${own}%` },
      other: { width: '100%', height: `${100 - own}%` },
    };
  }
  const tiles = Math.max(others.length, 1) + 1;
  const columns = tiles > 3 ? 2 : 1;
  const size: TileSize = {
    width: `${100 / columns}%`,
    height: `${100 / Math.ceil(tiles / columns)}%`,
  };
  return { own: size, other: size };
}

export function Stage({ call, isCoach }: { call: CallState; isCoach: boolean }): ReactNode {
  const { status, others, camera } = call;
  const online = useOnline();
  const sizes = tileSizes(call, isCoach);
  const waitingFor = {
    left: 'Joining…',
    joining: 'Joining…',
    rejoining: online ? 'Reconnecting…' : OFFLINE_MESSAGE,
    joined: isCoach ? 'Waiting for members' : 'Waiting for the coach',
  }[status];
  return (
    <View style={styles.stage}>
      {others.length === 0 && (
        <Tile size={sizes.other}>
          <NoPicture waitingFor={waitingFor} />
        </Tile>
      )}
      {others.map((other) => (
        <Tile key={other.id} name={other.name} size={sizes.other}>
          <Picture {...other} />
          {other.audio && <Sound track={other.audio} />}
        </Tile>
      ))}
      <Tile name="You" size={sizes.own}>
        {camera ? <Video track={camera.track} label="Your video" mirrored /> : <NoPicture />}
      </Tile>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    margin: -space.xs,
  },
});
