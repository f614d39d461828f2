import { CODE_LENGTH } from '@gym/domain/contracts/account';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { colors, fonts, radius, size } from '@/constants/theme';

export function CodeBoxes({ onChange }: { onChange: (code: string) => void }): ReactNode {
  const boxes = useRef<OtpTextInput>(null);

  // A pasted code arrives whole in one box, and the library ignores it if it has a space.
  function spread(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits.length > 1) boxes.current?.setValue(digits, digits.length === CODE_LENGTH);
  }

  return (
    <OtpTextInput
      ref={boxes}
      autoFocus
      selectTextOnFocus
      inputCount={CODE_LENGTH}
      maxLength={40}
      aria-label="Code digit"
      autoComplete="one-time-code"
      keyboardType="number-pad"
      maxFontSizeMultiplier={1.4}
      handleTextChange={onChange}
      handleCellTextChange={spread}
      onChange={({ nativeEvent: { text } }) => /\W/.test(text) && spread(text)}
      tintColor={colors.primary}
      offTintColor={colors.outline}
      containerStyle={styles.boxes}
      textInputStyle={styles.box}
    />
  );
}

const styles = StyleSheet.create({
  boxes: { gap: 6 },
  box: {
    flex: 1,
    width: 0,
    height: size.control,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radius.tile,
    backgroundColor: colors.page,
    color: colors.text,
    fontFamily: fonts.bold,
    fontWeight: 'normal',
  },
});
