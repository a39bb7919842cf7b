import { afterEach, expect, jest, test } from '@jest/globals';
import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useRef } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { Core } from '../../app/src/core/Core';
import { addDays, momentOn, today } from '../../app/src/core/diary/days';
import { App } from '../../app/src/screens/App';
import type { CameraViewProps, PlayerViewProps } from '../../app/src/screens/views';
import { localBackend } from '../../dev/local/localBackend';
import { testPorts, type TestPorts } from '../support/testPorts';

configure({ asyncUtilTimeout: 20_000 });
jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] });

const WINDOW_HEIGHT = 600;
const BOTTOM_INSET = 34;

let ports: TestPorts;
let core: Core;
const complaints: unknown[] = [];
// React's reminders about act() are for tests alone. Anything else would also be said on a phone.
jest.spyOn(console, 'error').mockImplementation((...words) => {
  if (!String(words[0]).includes('act(')) complaints.push(words);
});

afterEach(() => core.session?.dispose());

function Camera({ ref, onReady }: CameraViewProps) {
  const stop = useRef(() => {});
  useEffect(() => onReady(), [onReady]);
  useImperativeHandle(
    ref,
    () => ({
      stop: () => stop.current(),
      record: async () => {
        await new Promise<void>((resolve) => (stop.current = resolve));
        return {
          cacheUri: ports.files.put('cache:take.mov', new Uint8Array(99)),
          container: 'mov',
        };
      },
    }),
    [],
  );
  return null;
}

function Player({ ref }: PlayerViewProps) {
  useImperativeHandle(ref, () => ({ seekTo() {} }), []);
  return null;
}

/** Nothing is measured under Jest, and the list and the charts draw only once they have a size. */
async function layOut() {
  const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT };
  const insets = { top: 47, bottom: BOTTOM_INSET, left: 0, right: 0 };
  await act(async () => {
    for (const { props } of screen.root.findAll(({ type }) => typeof type === 'string')) {
      props.onInsetsChange?.({ nativeEvent: { insets, frame: layout } });
      props.onLayout?.({ nativeEvent: { layout }, persist() {} });
    }
  });
}

async function see(role: string, name: string | RegExp) {
  await layOut();
  expect(complaints).toEqual([]);
  return (await screen.findAllByRole(role, { name }))[0];
}

async function press(name: string | RegExp, role = 'button') {
  const control = await see(role, name);
  await act(async () => fireEvent.press(control));
}

async function open(name: string | RegExp, heading: string | RegExp, role = 'button') {
  await press(name, role);
  await see('heading', heading);
}

async function visit(name: string | RegExp, heading: string | RegExp) {
  await open(name, heading);
  await press('Back');
}

function renderApp() {
  ports = testPorts();
  core = new Core({ ...ports, backend: localBackend(ports) });
  render(<App core={core} views={{ Camera, Player }} />);
}

/** Emits the native event that `KeyboardAvoidingView` subscribes to on this platform. */
async function showKeyboard(height: number) {
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenX: 0, screenY: WINDOW_HEIGHT - height, width: 390, height };
  await layOut();
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

function getKeyboardPadding(parent: typeof screen.root) {
  const container = parent.findByType(KeyboardAvoidingView).findByType(View);
  return StyleSheet.flatten(container.props.style).paddingBottom;
}

test('every screen draws, and leads on to the next', async () => {
  renderApp();

  await visit('Forgot password?', 'Forgotten password');
  await open('Need help now?', 'Help now');
  await press(/^Close/);
  await act(() => core.account.signUp('diarist@example.com', 'kettle window harbour moss'));
  await see('heading', 'No entries yet. Record your first clip.');

  await press('Record', 'tab');
  await press('Start recording');
  await open('Stop recording', 'Review');
  await press('Good', 'radio');
  await open('Save', 'Diary');

  await open(/^Free recording/, 'Clip');
  await visit('Edit', 'Edit');
  await press(/^For my next appointment/, 'switch');
  await visit(/^Part to play/, 'Part to play');
  await press('Back');
  await visit('Check in', 'Check in');
  await open('Dates', 'Dates');
  await press('Close');

  await open('Exercises', 'Exercises', 'tab');
  await visit(/^Mealtimes lately/, 'Mealtimes lately');

  const checkIn = (daysAgo: number) => ({
    ...momentOn(addDays(today(ports.clock), -daysAgo), 600, ports.clock),
    mood: 2 as const,
    tagNames: ['sleep'],
  });
  await act(async () => core.session!.diary.addAll([1, 2, 4].map(checkIn)));
  await open('Insights', 'Mood', 'tab');
  await see('button', /Mood 4\.0/);

  await open('Settings', 'Settings', 'tab');
  for (const row of [
    'Recovery code',
    'Change password',
    'Signed-in phones',
    'Backup key',
    'Reminder',
    'Tags',
    'Backup and space',
    'Export everything',
    'Import',
    'Delete all data',
  ]) {
    await visit(new RegExp(`^${row}`), row);
  }
  await open(/^My plan and people/, 'My plan and people');
  await visit(/^A message from you/, 'A message from you');
  await press('Back');
  await press(/^App lock/, 'switch');

  await press('Diary', 'tab');
  await open('Next appointment', 'Next appointment');
  await open('Preview and present', 'Preview');
  await press(/^Present/);
  await see('button', /^Hold to leave/);

  ports.unlock.result = 'refused';
  await act(async () => {
    ports.presence.set('background');
    await ports.clock.advance(180_000);
    ports.presence.set('active');
  });
  await see('heading', 'Locked');
});

test('a covered layer is hidden without `display: none`, which unmounts native views on iOS', async () => {
  renderApp();
  await open('Need help now?', 'Help now');

  const [coveredLayer] = screen.getAllByTestId('layer', { includeHiddenElements: true });
  expect(coveredLayer).toHaveStyle({ opacity: 0, pointerEvents: 'none' });
  expect(coveredLayer).not.toHaveStyle({ display: 'none' });
});

test('the controls of a covered layer are disabled', async () => {
  renderApp();
  const signInButton = await see('button', 'Sign in');
  await open('Need help now?', 'Help now');
  expect(signInButton).toBeDisabled();
});

test('a screen ends at the top of the keyboard', async () => {
  renderApp();
  await see('button', 'Sign in');
  await showKeyboard(300);
  expect(getKeyboardPadding(screen.root)).toBe(300 - BOTTOM_INSET);
});

test('a sheet ends at the top of the keyboard', async () => {
  renderApp();
  await open('Change server', 'Your server');
  await showKeyboard(300);
  expect(getKeyboardPadding(screen.UNSAFE_getByType(Modal))).toBe(300 - BOTTOM_INSET);
});

test('with reduced motion, stack navigation is not animated', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);
  renderApp();
  await open('Forgot password?', 'Forgotten password');

  const stackScreens = screen.root.findAll(({ props }) => 'stackAnimation' in props);
  expect(new Set(stackScreens.map(({ props }) => props.stackAnimation))).toEqual(new Set(['none']));
});
