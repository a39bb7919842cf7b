import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { countries, ELSEWHERE, HELPLINE_DIRECTORY, type Country } from '../../core/care/countries';
import type { Help } from '../../core/care/Help';
import { Button, TextButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { RadioGroup } from '../../ui/List';
import { Problem } from '../../ui/Problem';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useReachOut } from './useReachOut';

const choices = [...countries, { code: ELSEWHERE, name: 'Somewhere else' }];

export const Helplines = observer(function Helplines({ help }: { help: Help }) {
  const [choosing, setChoosing] = useState(false);
  const { country } = help;

  return (
    <Column gap={0} style={{ marginBottom: -12 }}>
      {country ? <Numbers key={country.code} {...country} /> : <Directory />}
      <Row>
        <Text variant="caption" tone="muted" style={{ paddingVertical: 12 }}>
          {whoseNumbers(help)}
        </Text>
        <TextButton
          small
          label="Change"
          spoken="Change country"
          onPress={() => setChoosing(true)}
        />
      </Row>
      {choosing && (
        <Sheet title="Where are you?" onClose={() => setChoosing(false)}>
          <RadioGroup
            label="Country"
            options={choices.map(({ code, name }) => [code, name])}
            value={country?.code ?? ELSEWHERE}
            onChange={(code) => {
              help.chooseRegion(code);
              setChoosing(false);
            }}
          />
        </Sheet>
      )}
    </Column>
  );
});

function whoseNumbers({ country, region }: Help): string {
  if (country) return `Numbers for ${country.article ? 'the ' : ''}${country.name}`;
  return `The app has no numbers for your country${region === ELSEWHERE ? '' : ` (${region})`}`;
}

function Numbers({ emergency, support }: Country): ReactNode {
  const { call, text, problem } = useReachOut();
  const { name = 'the support line', number, takesTexts } = support;
  // A number that breaks across lines is easily misread.
  const line = `${name}, ${number.replaceAll(' ', '\u00A0')}`;
  return (
    <Column>
      <Button
        kind="urgent"
        icon="call"
        label={`Call ${emergency}`}
        onPress={() => call(emergency)}
      />
      <Button icon="call" label={`Call ${line}`} onPress={() => call(number)} />
      {takesTexts && (
        <Button
          kind="secondary"
          icon="chatbubble"
          label={`Text ${line}`}
          onPress={() => text(number)}
        />
      )}
      <Problem>{problem}</Problem>
    </Column>
  );
}

function Directory(): ReactNode {
  const { visit, problem } = useReachOut();
  return (
    <Column>
      <Button
        icon="globe-outline"
        label={`Open ${HELPLINE_DIRECTORY}`}
        onPress={() => visit(HELPLINE_DIRECTORY)}
      />
      <Problem>{problem}</Problem>
    </Column>
  );
}
