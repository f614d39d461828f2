import type { Enrolment } from '@gym/domain/contracts/enrolments';
import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import { addDays, WEEKDAYS } from '@gym/domain/rules/calendar';
import { hasRoom, isEditableWeek, planDayOf, slotsOn } from '@gym/domain/rules/slots';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MissedNotice } from '@/components/planning/MissedNotice';
import { PlanSheet } from '@/components/planning/PlanSheet';
import { Loaded } from '@/components/ui/Loaded';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/theme';
import { refuseFullDay, useSlotActions } from '@/hooks/useSlotActions';
import { useEnrolments } from '@/queries/enrolments';
import { useWeekSlots } from '@/queries/planSlots';
import { haptics } from '@/services/haptics';
import { AddSlotSheet } from './AddSlotSheet';
import { DaySection } from './DaySection';
import { EmptyWeek } from './EmptyWeek';
import { LiftedSlot } from './LiftedSlot';
import { SlotMenu } from './SlotMenu';
import { useSlotDrag } from './useSlotDrag';

interface Props {
  weekStart: string;
  today: string;
}

/** Seven days, whose slots can be dragged, added and changed unless the week is past. */
export function WeekBoard({ weekStart, today }: Props): ReactNode {
  const week = useWeekSlots(weekStart);
  const slots = week.data ?? [];
  const active = useEnrolments().data?.filter(({ status }) => status === 'active');
  const actions = useSlotActions();
  const [addingOn, setAddingOn] = useState<string>();
  const [planning, setPlanning] = useState<Enrolment>();
  const [menuId, setMenuId] = useState<string>();

  const editable = isEditableWeek(weekStart, today);
  const menuSlot = slots.find(({ id }) => id === menuId);

  const drag = useSlotDrag(slots, (slot, { weekday, position, full }) => {
    if (full) return refuseFullDay();
    if (weekday === slot.weekday && position === slot.position) return;
    if (actions.change(slot, { weekday, position })) haptics.knock();
  });

  function showDay(date: string): ReactNode {
    const add = (): void => (hasRoom(slots, planDayOf(date)) ? setAddingOn(date) : refuseFullDay());
    return (
      <DaySection
        key={date}
        date={date}
        isToday={date === today}
        slots={slotsOn(slots, planDayOf(date))}
        drag={drag}
        onAdd={editable && active?.length ? add : undefined}
        onMenu={editable ? ({ id }: PlanSlot) => setMenuId(id) : undefined}
      />
    );
  }

  return (
    <GestureHandlerRootView>
      <View ref={drag.mark('view')} collapsable={false} style={styles.view}>
        <ScrollView
          {...drag.scrolling}
          scrollEventThrottle={1}
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          {editable ? (
            active?.map((enrolment) => <MissedNotice key={enrolment.id} enrolment={enrolment} />)
          ) : (
            <Notice accent="primary" message="Past weeks are read-only" />
          )}
          <Loaded query={week} skeleton={{ rows: 7, height: 56 }}>
            {() => (
              <>
                {editable && active && slots.length === 0 && (
                  <EmptyWeek active={active} onPlan={setPlanning} />
                )}
                <View>{WEEKDAYS.map((weekday) => showDay(addDays(weekStart, weekday)))}</View>
              </>
            )}
          </Loaded>
        </ScrollView>
        {drag.lifted && <LiftedSlot lifted={drag.lifted} drop={drag.drop} travel={drag.travel} />}
      </View>
      {active?.[0] && !!addingOn && (
        <AddSlotSheet
          date={addingOn}
          active={active}
          first={active[0]}
          onClose={() => setAddingOn(undefined)}
        />
      )}
      {planning && <PlanSheet enrolment={planning} onClose={() => setPlanning(undefined)} />}
      {menuSlot && (
        <SlotMenu
          slot={menuSlot}
          slotsThatDay={slotsOn(slots, menuSlot).length}
          onClose={() => setMenuId(undefined)}
        />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  content: { gap: space.gap, padding: space.gutter, paddingTop: space.gap },
});
