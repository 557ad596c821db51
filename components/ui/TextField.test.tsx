import { TextInput } from 'react-native';
import { act, create } from 'react-test-renderer';

import { ColorContext } from '@/src/theme/colorContext';
import { DARK_COLORS, LIGHT_COLORS } from '@/src/theme/colors';

import { TextField } from './TextField';

/** Mounts a dark field that holds "I was", then re-renders it with more text in `colors`. */
async function getInputPropsAfterTyping(colors) {
  const renderField = (fieldColors, text) => (
    <ColorContext value={fieldColors}>
      <TextField label="Dream" getText={() => text} />
    </ColorContext>
  );
  const renderer = await act(async () => create(renderField(DARK_COLORS, 'I was')));
  await act(async () => renderer.update(renderField(colors, 'I was flying')));
  return renderer.root.findByType(TextInput).props;
}

test('typed text is not written back to the native field', async () => {
  const { value, defaultValue } = await getInputPropsAfterTyping(DARK_COLORS);

  expect({ value, defaultValue }).toEqual({ value: undefined, defaultValue: 'I was' });
});

test('a theme change passes the latest text to the native field', async () => {
  expect((await getInputPropsAfterTyping(LIGHT_COLORS)).defaultValue).toBe('I was flying');
});
