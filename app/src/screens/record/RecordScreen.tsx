import { useFocusEffect, useIsFocused, useNavigationState } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useLayoutEffect, useState } from 'react';
import type { Recorder } from '../../core/ports/Camera';
import { promptsFor } from '../../core/recording/promptsFor';
import { Take } from '../../core/recording/Take';
import { Screen } from '../../ui/Screen';
import { AlwaysDark } from '../../ui/theme';
import { useSession } from '../context';
import { HelpLink } from '../HelpLink';
import { useRoutes, type TabProps } from '../routes';
import { useHoldOpen } from '../useHoldOpen';
import { useInView } from '../useInView';
import { CannotRecord } from './CannotRecord';
import { PromptCard } from './PromptCard';
import { Viewfinder } from './Viewfinder';

export const RecordScreen = observer(function RecordScreen({
  route,
  navigation,
}: TabProps<'Record'>) {
  const session = useSession();
  const routes = useRoutes();
  const focused = useIsFocused();
  const inView = useInView();
  const isSelectedTab = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  const [take] = useState(() => new Take(session));
  const busy = take.stage !== 'idle';
  const { readiness } = take;
  const subject = route.params ?? {};
  const prompts = promptsFor(subject);

  useHoldOpen(focused || busy);
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: busy ? 'none' : 'flex' } });
  }, [navigation, busy]);
  useFocusEffect(
    useCallback(() => {
      void take.readiness.check({ ask: true });
      return () => take.stop();
    }, [take]),
  );
  // Switching tabs clears the exercise. Pushing a stack screen, such as "Free up space", keeps it.
  useEffect(() => {
    if (!isSelectedTab) navigation.replaceParams({});
  }, [isSelectedTab, navigation]);
  useEffect(() => {
    if (inView) void readiness.check({ ask: false });
  }, [inView, readiness]);

  const record = (recorder: Recorder): void =>
    void take.record(recorder, subject, (draftId) => routes.navigate('Review', { draftId }));

  if (readiness.state === 'unknown') {
    return (
      <AlwaysDark value>
        <Screen title="Record" action={<HelpLink />}>
          {null}
        </Screen>
      </AlwaysDark>
    );
  }
  if (readiness.state !== 'ready' && !busy) {
    return (
      <CannotRecord
        obstacle={readiness.state}
        onRetry={() => void readiness.check({ ask: true })}
      />
    );
  }
  return (
    <AlwaysDark value>
      <Viewfinder take={take} onStart={record}>
        {prompts && (
          <PromptCard
            {...prompts}
            onRemove={busy ? undefined : () => navigation.replaceParams({})}
          />
        )}
      </Viewfinder>
    </AlwaysDark>
  );
});
