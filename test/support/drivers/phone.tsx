import { fireEvent, render, screen } from '@testing-library/react-native/pure';
import { Linking, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../../app/src/app';
import { afterTest } from '../clean-up';
import { eventually } from '../eventually';
import { driveWith, type Name } from './driver';
import { phoneParts } from './phone-parts';

// Replies come over a real network, at moments that no act() can wrap.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// React records a stack for every element, and at Jest's depth of 100 that doubles a test's time.
Error.stackTraceLimit = 4;

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// The library's own getBy prints the whole tree at each miss, which is too slow to poll with.
function first(found, name: Name) {
  if (found.length === 0) throw new Error(`Nothing on screen is named ${name}`);
  return found[0];
}

const control = (name: Name, state = {}) =>
  first(screen.queryAllByRole(/^(button|tab|radio|checkbox|switch)$/, { name, ...state }), name);

const field = (label: string) =>
  first(
    screen.queryAllByLabelText(label).filter(({ type }) => type === 'TextInput'),
    label,
  );

/** A node's text as a person reads it, leaving out screens that lie behind the current one. */
function textOf(node, isInline = false): string {
  if (typeof node === 'string') return node;
  const { style, 'aria-hidden': isHidden } = node.props;
  const isHost = typeof node.type === 'string';
  if (isHost && (isHidden || StyleSheet.flatten(style)?.display === 'none')) return '';
  const isText = isInline || node.type === 'Text';
  return node.children.map((child) => textOf(child, isText)).join(isText ? '' : ' ');
}

let open: ReturnType<typeof render> | undefined;

function close() {
  open?.unmount();
  open = undefined;
}

/** Runs the app's whole component tree for one phone platform, against the real server. */
driveWith({
  async open(server, launch) {
    const { platform, stored, setOffline } = phoneParts(server.url, launch);
    function start(path = '/') {
      jest.mocked(Linking.getInitialURL).mockResolvedValue(server.url + path);
      // One phone is in hand at a time.
      close();
      open = render(
        <SafeAreaProvider initialMetrics={METRICS}>
          <App platform={platform} />
        </SafeAreaProvider>,
      );
    }
    start(launch.path);
    afterTest(close);

    return {
      tap: async (name) =>
        fireEvent.press(await eventually(() => control(name, { disabled: false }))),
      async fill(label, text) {
        const input = await eventually(() => field(label));
        input.props.onChange?.();
        fireEvent.changeText(input, text);
      },
      texts: async (testId) =>
        (testId ? screen.queryAllByTestId(testId) : [screen.root]).map((node) => textOf(node)),
      typedIn: (label) => eventually(() => field(label).props.value),
      isDisabled: (name) =>
        eventually(() => Boolean(control(name).props.accessibilityState.disabled)),
      colorOf: async (text) => StyleSheet.flatten(screen.getByText(text).props.style).color,
      map: async () => ({
        center: screen.getByTestId('map').props.center,
        pins: screen.queryAllByTestId('pin').map(({ props }) => props.accessibilityLabel),
      }),
      setOffline: async (isOffline) => setOffline(isOffline),
      relaunch: async () => start(),
      stored: async () => Object.fromEntries(stored),
    };
  },
});
