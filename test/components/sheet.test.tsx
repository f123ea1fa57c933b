import {render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {Keyboard, Platform, ScrollView, TextInput} from 'react-native';
import Modal from 'react-native-modal';
import {NumberField} from '@components/form/NumberField';
import {createSheetController} from '@components/sheet/createSheetController';
import {SheetLayout} from '@components/sheet/SheetLayout';
import {SheetModal} from '@components/sheet/SheetModal';
import {SheetContext} from '@components/sheet/useSheet';
import {runAction} from '../support/appDriver';

function RateSheet() {
  const {control} = useForm({defaultValues: {rate: ''}});
  return (
    <SheetLayout title="Change rate">
      <NumberField control={control} name="rate" label="Rate" autoFocus />
    </SheetLayout>
  );
}

function renderSheet(os: 'ios' | 'android') {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', os);
  const controller = createSheetController();
  controller.controls.openSheet(<RateSheet />);
  render(
    <SheetContext value={controller.controls}>
      <SheetModal controller={controller} />
    </SheetContext>,
  );
  return controller.controls;
}

afterEach(() => {
  jest.clearAllMocks();
});

test.each(['ios', 'android'] as const)(
  'a sheet calls onClosed once on %s',
  async os => {
    const {closeSheet} = renderSheet(os);
    const onClosed = jest.fn();
    await runAction();
    await runAction(() => closeSheet(onClosed));

    expect(onClosed).toHaveBeenCalledTimes(1);
  },
);

test('on iOS, onClosed waits for the native dismissal', async () => {
  const {closeSheet} = renderSheet('ios');
  const onClosed = jest.fn();
  await runAction();
  await runAction(() => {
    closeSheet(onClosed);
    screen.UNSAFE_getByType(Modal).instance.props.onModalHide();
    expect(onClosed).not.toHaveBeenCalled();
  });
});

test('on Android, a field is focused only once its sheet has opened', async () => {
  renderSheet('android');
  const {instance, props} = screen.UNSAFE_getByType(TextInput);
  expect(props.autoFocus).toBe(false);
  expect(instance.focus).not.toHaveBeenCalled();

  await runAction();

  expect(instance.focus).toHaveBeenCalledTimes(1);
});

test('on iOS, a sheet scrolls to an input that the keyboard has left out of view', async () => {
  const addListener = jest.spyOn(Keyboard, 'addListener');
  renderSheet('ios');
  await runAction();
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.getNativeScrollRef = () => ({
    measure: callback => callback(0, 0, 360, 200),
  });
  TextInput.State.currentlyFocusedInput = () => ({
    measureLayout: (_viewport, callback) => callback(0, 300, 100, 40),
  });

  addListener.mock.calls.find(([name]) => name === 'keyboardDidShow')[1]();

  expect(scrollView.scrollTo).toHaveBeenCalledWith({y: 172});
});
