import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Modal, Platform } from 'react-native';

import { LiveText } from '../src/widgets/LiveText';
import { LoadingIndicator } from '../src/widgets/resource-views';
import { SwitchRow } from '../src/widgets/rows';
import {
  launchApp,
  launchSignedIn,
  openServeSegment,
  parish,
  pressButton,
  runAndAdvanceTime,
} from './support/app-driver';

test('a switch and the loading indicator pass their labels to the native view', () => {
  render(
    <>
      <SwitchRow label="Rosters" value onChange={() => undefined} />
      <LoadingIndicator />
    </>,
  );
  for (const label of ['Rosters', 'Loading'])
    expect(screen.getByLabelText(label)).toHaveProp('accessibilityLabel', label);
});

test('changed text is a live region on Android and an announcement on iOS', () => {
  const announceText = jest.mocked(AccessibilityInfo).announceForAccessibility.mockClear();
  render(<LiveText>0 of 2 arrived</LiveText>);
  screen.rerender(<LiveText>1 of 2 arrived</LiveText>);
  expect(screen.getByText('1 of 2 arrived')).toHaveProp('accessibilityLiveRegion', 'polite');
  expect(announceText.mock.calls).toEqual(Platform.OS === 'ios' ? [['1 of 2 arrived']] : []);
});

test('Return keeps the keyboard open only when a text field follows', async () => {
  await launchApp();
  expect(screen.getByLabelText('Email').props).toMatchObject({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  });
  expect(screen.getByLabelText('Password')).toHaveProp('enterKeyHint', 'done');
  expect(screen.getByLabelText('Password')).not.toHaveProp('submitBehavior');
});

test('a sheet hides the screen from a screen reader, and the system’s back action closes it', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  parish.takeSlot();
  await launchSignedIn();
  await openServeSegment('My roster');
  await pressButton(/^Decline, Sunday Mass/);
  expect(screen.getByLabelText(/^Reason/)).toBeOnTheScreen();
  expect(screen.queryByText('Confirmed')).toBeNull();

  // Android reports the keyboard for the activity's window only, so the sheet must not open another.
  const modals = screen.UNSAFE_queryAllByType(Modal);
  expect(modals).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

  await runAndAdvanceTime(modals[0]?.props.onRequestClose ?? addBackListener.mock.lastCall?.[1]);
  expect(screen.queryByLabelText(/^Reason/)).toBeNull();
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
});
