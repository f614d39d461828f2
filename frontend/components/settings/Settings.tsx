import { WeightUnit } from '@gym/domain/contracts/measures';
import KeyRound from 'lucide-react-native/icons/key-round';
import Scale from 'lucide-react-native/icons/scale';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { NewsNotificationsRow } from '@/components/news/NewsNotificationsRow';
import { Chip } from '@/components/ui/Chip';
import { PageHeader } from '@/components/ui/Headers';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useUpdateProfile } from '@/queries/account';
import { useUser } from '@/stores/account';
import { wrappable } from '@/utils/words';
import { DeleteAccountRow, ExportRow } from './DataRows';
import { NameSheet } from './NameSheet';
import { PasswordSheet } from './PasswordSheet';
import { SignOutButton } from './SignOutButton';

function UnitsRow(): ReactNode {
  const { weightUnit } = useUser();
  const update = useUpdateProfile();
  return (
    <Row
      icon={Scale}
      accent="success"
      title="Weight unit"
      action={
        <Stack row gap="sm" role="radiogroup" aria-label="Weight unit">
          {WeightUnit.options.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              label={unit}
              selected={unit === weightUnit}
              onPress={() => update.mutate({ weightUnit: unit })}
            />
          ))}
        </Stack>
      }
    />
  );
}

export function Settings(): ReactNode {
  const { displayName, email, hasPassword } = useUser();
  const [editing, setEditing] = useState<'name' | 'password'>();
  const close = (): void => setEditing(undefined);
  return (
    <Screen header={<PageHeader title="Settings" fallback="/member" />}>
      <Stack>
        <Row icon={User} title="Name" detail={displayName} onPress={() => setEditing('name')} />
        <NewsNotificationsRow />
        <UnitsRow />
        <Row
          icon={KeyRound}
          accent="warning"
          title={hasPassword ? 'Change password' : 'Set a password'}
          detail="Sign in without waiting for a code"
          onPress={() => setEditing('password')}
        />
      </Stack>
      <Section title="Your data">
        <ExportRow />
        <DeleteAccountRow />
      </Section>
      <Stack gap="sm">
        <SignOutButton />
        <Text variant="caption" tone="secondary" centred>
          Signed in as {wrappable(email)}
        </Text>
      </Stack>
      {editing === 'name' && <NameSheet onClose={close} />}
      {editing === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
}
