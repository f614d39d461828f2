import type { Club } from '@gym/domain/contracts/club';
import { LinearGradient } from 'expo-linear-gradient';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { colors, radius, space } from '@/constants/theme';
import { useUser } from '@/stores/account';

export function MembershipCard({ club }: { club: Club }): ReactNode {
  const { membershipNo } = useUser();
  return (
    <LinearGradient
      colors={[colors.primary, colors.success]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 1.2, y: 1 }}
      style={styles.card}
    >
      <Stack row align="flex-start">
        <Stack grow gap={0}>
          <Text variant="badge" tone="onAccent">
            Home club
          </Text>
          <Text variant="headline" tone="onAccent" role="heading" aria-level={2}>
            {club.name}
          </Text>
        </Stack>
        <Icon icon={Dumbbell} tone="onAccent" size={28} />
      </Stack>
      <Text variant="row" tone="onAccent" selectable>
        {membershipNo ? `Membership ${membershipNo}` : 'Club staff'}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.gutter, borderRadius: radius.card },
});
