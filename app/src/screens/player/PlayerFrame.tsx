import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { AlwaysDark, overlay, radius } from '../../ui/theme';
import { useInView } from '../useInView';
import { Fit } from './Picture';
import type { Playhead } from './Playhead';
import { SeekBar } from './SeekBar';

interface Props {
  playhead: Playhead;
  /** How much of the screen's height it takes, until the user asks for the whole picture. */
  share?: number;
  /** The picture. It is mounted only while it can be seen. */
  children: ReactNode;
}

/** A video among other content, with its controls over it. */
export const PlayerFrame = observer(function PlayerFrame({
  playhead,
  share = 0.4,
  children,
}: Props) {
  const inView = useInView();
  const { height } = useWindowDimensions();
  const [whole, setWhole] = useState(false);

  return (
    <AlwaysDark value>
      <View
        style={{ borderRadius: radius.card, overflow: 'hidden', backgroundColor: overlay.fill }}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => playhead.toggle()}
          style={{ minHeight: height * (whole ? 0.7 : share) }}
        >
          <Fit value={whole ? 'contain' : 'cover'}>{inView && children}</Fit>
        </Pressable>
        {playhead.view && (
          <Row
            gap={0}
            style={{
              position: 'absolute',
              left: 8,
              right: 8,
              bottom: 8,
              borderRadius: radius.field,
              backgroundColor: overlay.fill,
            }}
          >
            <IconButton
              label={playhead.playing ? 'Pause' : 'Play'}
              icon={playhead.playing ? 'pause' : 'play'}
              onPress={() => playhead.toggle()}
            />
            <Column grow>
              <SeekBar playhead={playhead} />
            </Column>
            <IconButton
              label={whole ? 'Make the picture smaller' : 'Show the whole picture'}
              icon={whole ? 'contract-outline' : 'expand-outline'}
              size={20}
              onPress={() => setWhole(!whole)}
            />
          </Row>
        )}
      </View>
    </AlwaysDark>
  );
});
