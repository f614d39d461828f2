import type { PlanSlot } from '@gym/domain/contracts/planSlots';
import { WEEKDAYS } from '@gym/domain/rules/calendar';
import { useState, type RefCallback } from 'react';
import type { View } from 'react-native';
import type { DayLayout, Span } from './dragGeometry';

export interface BoardLayout {
  view: Span;
  slot: Span;
  days: DayLayout[];
}

export interface BoardParts {
  /** A ref for the scrolling view, a day (by its weekday) or a slot (by its id). */
  mark: (part: 'view' | number | string) => RefCallback<View>;
  measure: (dragged: PlanSlot, slots: readonly PlanSlot[]) => Promise<BoardLayout>;
}

function createParts(): BoardParts {
  const views = new Map<number | string, View>();
  const spanOf = (part: number | string): Promise<Span> =>
    new Promise((resolve) =>
      views.get(part)?.measureInWindow((_left, top, _width, height) => resolve({ top, height })),
    );

  return {
    mark: (part) => (view) => void (view ? views.set(part, view) : views.delete(part)),
    async measure(dragged, slots) {
      const others = slots.filter(({ id }) => id !== dragged.id);
      const measureDay = async (weekday: number): Promise<DayLayout> => {
        const ofDay = others.filter((slot) => slot.weekday === weekday);
        const [span, spans] = await Promise.all([
          spanOf(weekday),
          Promise.all(ofDay.map(({ id }) => spanOf(id))),
        ]);
        return { ...span, weekday, others: spans };
      };
      const [view, slot, days] = await Promise.all([
        spanOf('view'),
        spanOf(dragged.id),
        Promise.all(WEEKDAYS.map(measureDay)),
      ]);
      return { view, slot, days };
    },
  };
}

/** Measures when a drag begins, because a browser reports no layout for a row that only moved. */
export function useBoardParts(): BoardParts {
  return useState(createParts)[0];
}
