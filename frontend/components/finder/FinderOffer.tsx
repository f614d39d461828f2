import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Row } from '@/components/ui/Row';
import { useEnrolments } from '@/queries/enrolments';

/** Shows only to a member who follows nothing. */
export function FinderOffer({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { data: enrolments } = useEnrolments();
  if (!enrolments || enrolments.some(({ status }) => status === 'active')) return null;
  return (
    <View style={style}>
      <Row
        icon={Compass}
        title="Find my program"
        detail="Five questions, three best fits"
        onPress={() => router.push('/find-program')}
      />
    </View>
  );
}
