import { formatMoney } from '@gym/domain/rules/money';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { MembersOnly } from '@/components/club/MembersOnly';
import { Badge } from '@/components/ui/Badge';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageHeader } from '@/components/ui/Headers';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { DEBIT_STATUSES } from '@/constants/debits';
import { useDebits } from '@/queries/club';
import { formatDate } from '@/utils/dates';

const header = <PageHeader title="Payments" fallback="/member" />;

function DebitList(): ReactNode {
  return (
    <Screen fixed header={header}>
      <List
        query={useDebits()}
        keyOf={(debit) => debit.id}
        renderItem={({ amountCents, currency, date, status }) => (
          <Row
            icon={CreditCard}
            accent={DEBIT_STATUSES[status].accent}
            title={formatMoney(amountCents, currency)}
            detail={formatDate(date, 'date')}
            trailing={<Badge {...DEBIT_STATUSES[status]} />}
          />
        )}
        empty={
          <EmptyCard
            icon={CreditCard}
            title="No payments yet"
            message="Your direct debits will show here once the club records them."
          />
        }
      />
    </Screen>
  );
}

export function Payments(): ReactNode {
  return (
    <MembersOnly header={header} message="See your direct debits and whether they went through.">
      <DebitList />
    </MembersOnly>
  );
}
