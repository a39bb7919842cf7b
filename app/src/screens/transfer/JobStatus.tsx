import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { Job } from '../../core/transfer/Job';
import { Refusal } from '../../core/transfer/Refusal';
import { NoSpaceError } from '../../core/transfer/requireSpace';
import { TextButton } from '../../ui/Button';
import { formatBytes } from '../../ui/formats';
import { Column, Row } from '../../ui/layout';
import { Problem } from '../../ui/Problem';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';

interface Props {
  job: Job;
  /** What to do about a full phone. */
  spaceAdvice?: string;
  /** The controls that start it. */
  children: ReactNode;
}

/** Its progress while a job runs, and otherwise its controls, under the reason that it last failed. */
export const JobStatus = observer(function JobStatus({
  job,
  spaceAdvice = 'Make some room, then try again.',
  children,
}: Props) {
  if (job.label === null) {
    return (
      <>
        <Problem>{job.failure !== null && failureWords(job.failure, spaceAdvice)}</Problem>
        {children}
      </>
    );
  }
  return (
    <Column gap={0} style={{ paddingBottom: 12 }}>
      <Row spread>
        <Text role="status" variant="strong">{`${job.label}…`}</Text>
        <TextButton label="Stop" onPress={job.stop} />
      </Row>
      <ProgressBar label={job.label} fraction={job.fraction} />
    </Column>
  );
});

function failureWords(failure: unknown, spaceAdvice: string): string {
  if (failure instanceof Refusal) return failure.message;
  if (failure instanceof NoSpaceError)
    return `This needs about ${formatBytes(failure.neededBytes)}, and your phone has ${formatBytes(failure.freeBytes)} free. ${spaceAdvice}`;
  return 'That did not finish. Check that your phone has space, then try again.';
}
