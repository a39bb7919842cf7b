const KEYBOARD_PROPS: unknown[] = ['keyboardDismissMode', 'keyboardShouldPersistTaps'];

/**
 * A list needs these on a phone. LegendList's web build hands them to a div, where they do no harm,
 * and React in development reports each as an error. This drops those two reports and no others.
 */
export function allowKeyboardProps(): void {
  const report = console.error;
  console.error = (...parts: unknown[]) => {
    if (!KEYBOARD_PROPS.includes(parts[1])) report(...parts);
  };
}
