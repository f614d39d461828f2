import type { Debit } from '@gym/domain/contracts/club';
import type { Accent } from './theme';

export const DEBIT_STATUSES: Record<Debit['status'], { label: string; accent: Accent }> = {
  paid: { label: 'Paid', accent: 'success' },
  pending: { label: 'Pending', accent: 'warning' },
  failed: { label: 'Failed', accent: 'danger' },
};
