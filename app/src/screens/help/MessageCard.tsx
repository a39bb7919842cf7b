import { useState, type ReactNode } from 'react';
import type { Clip } from '../../core/diary/records';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../entry/Thumbnail';
import { ClipPicture } from '../player/ClipPicture';
import { PlayerFrame } from '../player/PlayerFrame';
import { Playhead } from '../player/Playhead';

/** One tap plays it, in place. It can show while locked, so it gives no title, date or mood. */
export function MessageCard({ clip }: { clip: Clip }): ReactNode {
  const [playhead] = useState(() => new Playhead(clip.durationSec));
  const [opened, setOpened] = useState(false);
  const play = (): void => {
    playhead.play();
    setOpened(true);
  };

  return opened ? (
    <PlayerFrame playhead={playhead}>
      <ClipPicture clip={clip} playhead={playhead} />
    </PlayerFrame>
  ) : (
    <Tap label="Play a message from you" onPress={play}>
      <Card gap={12} style={{ flexDirection: 'row', alignItems: 'center', padding: 10 }}>
        <Thumbnail clip={clip} />
        <Column grow gap={2}>
          <Text variant="strong">A message from you</Text>
          <Text variant="caption" tone="muted">
            Recorded on a better day
          </Text>
          <Row gap={6} style={{ marginTop: 4 }}>
            <Icon name="play-circle" size={28} tone="accent" />
            <Text variant="label" tone="accent">
              Play
            </Text>
          </Row>
        </Column>
      </Card>
    </Tap>
  );
}
