import { Image } from 'expo-image';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Clip } from '../../core/diary/records';
import { DurationBadge } from '../../ui/DurationBadge';
import { Icon } from '../../ui/Icon';
import { radius, useTheme } from '../../ui/theme';
import { useSession } from '../context';

/** A clip's picture, fetched when it is first needed. A private clip's is covered. */
export const Thumbnail = observer(function Thumbnail({
  clip,
  width = 72,
}: {
  clip: Clip;
  width?: number;
}) {
  const { clipFiles, backup } = useSession();
  const theme = useTheme();
  const uri = clip.private ? null : clipFiles.thumbnailUri(clip);
  const { reachable } = backup;

  useEffect(() => {
    if (uri !== null || clip.private) return;
    const onScreen = new AbortController();
    void backup.downloads.fetchThumbnail(clip, onScreen.signal);
    return () => onScreen.abort();
  }, [backup, clip, uri, reachable]);

  return (
    <View
      aria-hidden
      style={{
        width,
        aspectRatio: 72 / 92,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.picture,
        overflow: 'hidden',
        backgroundColor: theme.soft,
      }}
    >
      {uri === null ? (
        <Icon name={clip.private ? 'lock-closed' : 'videocam-outline'} tone="accent" />
      ) : (
        // A disk cache would keep the face of a deleted clip.
        <Image
          source={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          recyclingKey={clip.id}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!clip.private && <DurationBadge seconds={clip.durationSec} />}
    </View>
  );
});
