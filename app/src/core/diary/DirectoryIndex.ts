import { createAtom } from 'mobx';

/** An observable in-memory copy of a directory's file names. Change it only after `loading` resolves. */
export class DirectoryIndex {
  readonly loading: Promise<void>;
  private initialNames: readonly string[] | null = null;
  /** Built lazily: the few lookups for the first Diary rows are cheaper as scans of `initialNames`. */
  private nameSet: Set<string> | null = null;
  private readonly atom = createAtom('DirectoryIndex');

  constructor(listing: Promise<readonly string[]>) {
    this.loading = listing.then((names) => {
      this.initialNames = names;
      this.atom.reportChanged();
    });
  }

  get isLoaded(): boolean {
    this.atom.reportObserved();
    return this.initialNames !== null;
  }

  hasName(name: string): boolean {
    this.atom.reportObserved();
    if (this.nameSet) return this.nameSet.has(name);
    return this.initialNames?.includes(name) ?? false;
  }

  getNames(): ReadonlySet<string> {
    this.atom.reportObserved();
    return this.getNameSet();
  }

  addName(name: string): void {
    this.getNameSet().add(name);
    this.atom.reportChanged();
  }

  removeName(name: string): void {
    this.getNameSet().delete(name);
    this.atom.reportChanged();
  }

  private getNameSet(): Set<string> {
    if (!this.initialNames) throw new Error('DirectoryIndex was used before `loading` resolved');
    return (this.nameSet ??= new Set(this.initialNames));
  }
}
