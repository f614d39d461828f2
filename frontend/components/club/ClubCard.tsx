import type { Club } from '@gym/domain/contracts/club';
import { dateIn, weekdayOf, WEEKDAYS } from '@gym/domain/rules/calendar';
import { openURL } from 'expo-linking';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { Tappable, type TappableProps } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useRoomFor } from '@/hooks/useRoomFor';
import { toast } from '@/stores/toasts';
import { hoursOn, mapLink, phoneLink } from '@/utils/clubContacts';
import { WEEKDAY_NAMES } from '@/utils/dates';
import { wrappable } from '@/utils/words';

interface LineProps extends TappableProps {
  icon: Glyph;
  label: string;
  value: string;
  /** In place of the value, on screen only. */
  shown?: string;
  hint?: Glyph;
}

function Line({
  icon,
  label,
  value,
  shown = value,
  hint = ArrowUpRight,
  ...target
}: LineProps): ReactNode {
  return (
    <Tappable aria-label={`${label}: ${value}`} {...target} style={styles.line}>
      <Icon icon={icon} tone="primary" />
      <Stack grow gap={0}>
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
        <Text>{shown}</Text>
      </Stack>
      <Icon icon={hint} tone="secondary" size={18} />
    </Tappable>
  );
}

function open(url: string): void {
  openURL(url).catch(() => toast({ kind: 'error', message: 'No app here can open that' }));
}

export function ClubCard({ club }: { club: Club }): ReactNode {
  const [weekShown, setWeekShown] = useState(false);
  const roomy = useRoomFor(375);
  const today = weekdayOf(dateIn(club.timeZone, useNow(60_000)));
  return (
    <Card gap={0} style={styles.card}>
      <Line
        icon={Clock}
        label="Hours today"
        value={hoursOn(club, today)}
        hint={weekShown ? ChevronUp : ChevronDown}
        aria-expanded={weekShown}
        onPress={() => setWeekShown(!weekShown)}
      />
      {weekShown && (
        <Stack gap="xs" style={[styles.week, roomy && styles.indented]}>
          {WEEKDAYS.map((day) => (
            <Stack key={day} row justify="space-between" accessible>
              <Text tone={day === today ? 'primary' : 'soft'}>{WEEKDAY_NAMES[day]}</Text>
              <Text tone={day === today ? 'primary' : 'soft'}>{hoursOn(club, day)}</Text>
            </Stack>
          ))}
        </Stack>
      )}
      <Line icon={MapPin} label="Map" value={club.address} onPress={() => open(mapLink(club))} />
      <Line icon={Phone} label="Call" value={club.phone} onPress={() => open(phoneLink(club))} />
      <Line
        icon={Mail}
        label="E-mail"
        value={club.email}
        shown={roomy ? club.email : wrappable(club.email)}
        onPress={() => open(`mailto:${club.email}`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.gap },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  week: { paddingBottom: space.sm },
  indented: { paddingLeft: space.gutter + space.md },
});
