import { useForm } from 'react-hook-form';
import { TextInput } from 'react-native';
import { act, create } from 'react-test-renderer';

import { ColorContext } from '@/src/theme/colorContext';
import { DARK_COLORS, LIGHT_COLORS } from '@/src/theme/colors';

import { FormTextField } from './FormTextField';

function DreamForm({ colors }) {
  const form = useForm({ defaultValues: { body: 'I was' } });
  return (
    <ColorContext value={colors}>
      <FormTextField form={form} name="body" label="Dream" characterLimit={100} />
    </ColorContext>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('typed text is not written back to the native field', async () => {
  const renderer = await act(async () => create(<DreamForm colors={DARK_COLORS} />));
  const input = renderer.root.findByType(TextInput);

  await act(async () => input.props.onChangeText('I was flying'));
  await act(() => jest.runAllTimersAsync());

  const { value, defaultValue } = input.props;
  expect({ value, defaultValue }).toEqual({ value: undefined, defaultValue: 'I was' });
});

test('a theme change right after a keystroke passes that text to the native field', async () => {
  const renderer = await act(async () => create(<DreamForm colors={DARK_COLORS} />));
  const input = renderer.root.findByType(TextInput);
  await act(async () => input.props.onChangeText('I was flying'));

  await act(async () => renderer.update(<DreamForm colors={LIGHT_COLORS} />));

  expect(input.props.defaultValue).toBe('I was flying');
});
