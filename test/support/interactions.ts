import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { advanceTimers } from './renderApp';

export async function pressElement(element) {
  await fireEventAsync.press(element);
  await advanceTimers();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function getTab(name) {
  return screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
}

export function openTab(name) {
  return pressElement(getTab(name));
}

export async function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), text);
  }
}
