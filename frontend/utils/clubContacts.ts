import type { Club } from '@gym/domain/contracts/club';
import { Platform } from 'react-native';

/** "06:00–22:00", with a span for each opening that day. */
export function hoursOn({ hours }: Club, weekday: number): string {
  const spans = hours.filter(({ day }) => day === weekday);
  return spans.map(({ open, close }) => `${open}–${close}`).join(', ') || 'Closed';
}

/** "+44 (0)20 7946 0123" is dialled without its bracketed zero. */
export function phoneLink({ phone }: Club): string {
  return `tel:${phone.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '')}`;
}

/** Opens the device's own maps. Apple's does not take `geo:`. */
export function mapLink({ lat, lng, name }: Club): string {
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const onApple =
    Platform.OS === 'web' ? /iPhone|iPad|Mac/.test(navigator.userAgent) : Platform.OS === 'ios';
  return onApple
    ? `maps:?ll=${lat},${lng}&q=${label}`
    : `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}
