import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '@/components/ui/Button';
import { FormField } from '@/components/ui/Field';

export function PasswordField<Typed extends FieldValues, Parsed>(
  props: ComponentProps<typeof FormField<Typed, Parsed>>,
): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      icon={Lock}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={shown ? 'Hide password' : 'Show password'}
          tone="secondary"
          ground="clear"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
