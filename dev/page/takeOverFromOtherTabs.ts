/** A phone runs one copy of an app. Two tabs would each write over the other's entries. */
export function takeOverFromOtherTabs(): void {
  navigator.locks
    .request('app', { steal: true }, () => new Promise(() => {}))
    .catch(() => location.replace('/elsewhere.html'));
}
