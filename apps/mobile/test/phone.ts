import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry, AppState, BackHandler } from 'react-native';

import { closeAllConnections } from './doubles/expoSqlite';

// Drives the app as the phone's own entry point registers it.

function listenersOf(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

const appStateListeners = listenersOf(AppState);
const backListeners = listenersOf(BackHandler);

const registration = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../index');
const Root = registration.mock.calls[0][1]();

/** Does something, then lets all the work that it starts finish. */
export async function settle(action) {
  await act(async () => void action?.());
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

export async function launch() {
  render(createElement(Root));
  await settle();
}

export function kill() {
  screen.unmount();
  closeAllConnections();
}

export async function relaunch() {
  kill();
  await launch();
}

export const returnToApp = () =>
  settle(() => appStateListeners.forEach((listener) => listener('active')));

export const pressAndroidBack = () =>
  settle(() => [...backListeners].reverse().some((listener) => listener()));

const find = (target) => (typeof target === 'string' ? screen.getByTestId(target) : target);

export const button = (name) => screen.getByRole('button', { name });

/** Takes elements or test ids. */
export async function tap(...targets) {
  for (const target of targets) await settle(() => fireEvent.press(find(target)));
}

/** Taps again before the first tap's work is done. */
export async function tapQuickly(target, times) {
  for (let count = 0; count < times; count += 1) fireEvent.press(find(target));
  await settle();
}

export async function type(texts) {
  for (const [testId, text] of Object.entries(texts)) {
    await settle(() => fireEvent.changeText(find(testId), text));
  }
}

const ICON_GLYPH = /[\ue000-\uf8ff]/g;

export function textOf(target) {
  const pieces = (node) => (typeof node === 'string' ? node : node.children.map(pieces).join(''));
  return pieces(find(target)).replace(ICON_GLYPH, '');
}

export const isShown = (testId) => screen.queryByTestId(testId) !== null;
