import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { Row, type RowProps } from './Row';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'accent'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  return (
    <Row
      {...row}
      onPress={() => onChange(!value)}
      action={<Switch aria-label={row.title} value={value} onValueChange={onChange} />}
    />
  );
}
