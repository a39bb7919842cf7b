import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { formatDuration } from '../../ui/formats';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import type { Playhead } from './Playhead';
import { TimeSlider } from './TimeSlider';

/** It spans only the part that plays, so nothing outside an extract can be reached. */
export const SeekBar = observer(function SeekBar({
  playhead,
  large,
}: {
  playhead: Playhead;
  large?: boolean;
}) {
  const { startSec, endSec, positionSec } = playhead;
  const lengthSec = endSec - startSec;
  const sec = Math.max(0, positionSec - startSec);
  const time = (seconds: number): ReactNode => (
    <Text
      aria-hidden
      variant={large ? 'strong' : 'caption'}
      maxFontSizeMultiplier={1.4}
      style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}
    >
      {formatDuration(seconds)}
    </Text>
  );

  return (
    <Row>
      {time(sec < lengthSec ? sec : Math.round(sec))}
      <TimeSlider
        label="Position"
        sec={sec}
        lengthSec={lengthSec}
        stepSec={Math.min(5, Math.ceil(lengthSec / 10))}
        large={large}
        onChange={(target) => playhead.seekTo(startSec + target)}
      />
      {time(Math.round(lengthSec))}
    </Row>
  );
});
