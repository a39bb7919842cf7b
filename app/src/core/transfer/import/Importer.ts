import { action, computed, makeObservable, observableRef } from 'mobx';
import type { PickedFile } from '../../ports/Documents';
import type { SessionContext } from '../../SessionContext';
import { Job } from '../Job';
import type { Pace } from '../Pace';
import { Refusal } from '../Refusal';
import { NoSpaceError } from '../requireSpace';
import { ImportWriter } from './ImportWriter';
import { pastImports, undoImport, type PastImport } from './pastImports';
import { propose, type Proposal } from './Proposal';
import { readFile } from './readFile';
import { firstAnswers, isAnswered, type Answers, type Incoming, type Reading } from './Reading';

export interface OpenFile {
  name: string;
  reading: Reading;
  answers: Answers;
}

export interface Outcome {
  added: number;
  mended: number;
  damaged: Incoming[];
}

type Stage =
  | { at: 'start' }
  | { at: 'questions'; file: OpenFile }
  | { at: 'preview'; file: OpenFile; proposal: Proposal }
  | { at: 'done'; outcome: Outcome };

/** Choose a file, answer its questions, see the preview, import. Only the last step writes anything. */
export class Importer {
  readonly job: Job;
  stage: Stage = { at: 'start' };
  private picked: PickedFile | null = null;

  constructor(private readonly context: SessionContext) {
    this.job = new Job(context);
    makeObservable<this, 'go'>(this, { stage: observableRef, past: computed, go: action });
  }

  get past(): PastImport[] {
    return pastImports(this.context.diary);
  }

  choose(): Promise<void> {
    return this.job.run('Reading your file', async (pace) => {
      if (!this.context.backup.restored) {
        throw new Refusal(
          'Your diary has not been restored to this phone yet. Import once it has, so that nothing is added twice.',
        );
      }
      this.picked = await this.context.ports.documents.pick();
      if (!this.picked) return;
      try {
        const { name } = this.picked;
        const reading = await readFile(this.picked, pace.part(0, 0.5));
        const file = { name, reading, answers: firstAnswers(reading.questions) };
        await this.advance(file, pace.part(0.5, 1));
      } catch (error) {
        this.finish({ at: 'start' });
        throw error;
      }
    });
  }

  /** From the preview, this goes back to the questions. */
  answer(changes: Partial<Answers>): void {
    const file = this.answered(changes);
    if (file) this.go({ at: 'questions', file });
  }

  async showPreview(changes: Partial<Answers> = {}): Promise<void> {
    const file = this.answered(changes);
    if (file) await this.job.run('Reading your file', (pace) => this.advance(file, pace));
  }

  async import(): Promise<void> {
    if (this.stage.at !== 'preview') return;
    const { file, proposal } = this.stage;
    await this.job.run('Importing', async (pace) => {
      const writer = new ImportWriter(this.context, proposal);
      try {
        await writer.write(file.name, pace);
      } catch (error) {
        if (error instanceof NoSpaceError) throw error;
        // Once anything is written the preview is out of date, and using it again would add doubles.
        this.finish({ at: 'start' });
        this.context.notices.info('The import did not finish. Choose the file again for the rest.');
        throw error;
      }
      const { damaged } = writer;
      const mended = proposal.mended.filter((row) => !damaged.includes(row)).length;
      this.finish({ at: 'done', outcome: { added: proposal.fresh.length, mended, damaged } });
    });
  }

  undo({ id }: PastImport): Promise<void> {
    return this.job.run('Undoing the import', async (pace) => {
      // Until the diary has loaded, `past` lists only the import's newest entries.
      await this.context.diary.replica.loading;
      const past = this.past.find((candidate) => candidate.id === id);
      if (past) await undoImport(past, this.context.diary, pace);
      this.context.notices.info('The import was undone.');
    });
  }

  /** Returns to the questions, with their answers, if the file needed any. */
  closePreview(): void {
    const questions = this.answered({})?.reading.questions;
    if (questions && !isAnswered(questions, firstAnswers(questions))) this.answer({});
    else this.close();
  }

  /** Stops what is running, and lets go of the file. */
  close(): void {
    this.job.stop();
    this.job.clearFailure();
    this.finish({ at: 'start' });
  }

  private answered(changes: Partial<Answers>): OpenFile | null {
    if (!('file' in this.stage) || this.job.label !== null) return null;
    const { file } = this.stage;
    return { ...file, answers: { ...file.answers, ...changes } };
  }

  private async advance(file: OpenFile, pace: Pace): Promise<void> {
    const { reading, answers } = file;
    if (!isAnswered(reading.questions, answers)) return this.go({ at: 'questions', file });
    const proposal = await propose(reading, answers, this.context, pace);
    if (!pace.signal.aborted) this.go({ at: 'preview', file, proposal });
  }

  private finish(stage: Stage): void {
    this.picked?.release().catch(() => {});
    this.picked = null;
    this.go(stage);
  }

  private go(stage: Stage): void {
    this.stage = stage;
  }
}
