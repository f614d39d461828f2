import type { Club as Shown } from '@gym/domain/contracts/club';
import { defineModel, required, type Row } from './defineModel';

export interface ClubRow extends Row, Omit<Shown, 'id'> {}

export const Club = defineModel<ClubRow>('Club', {
  name: required(String),
  address: required(String),
  lat: required(Number),
  lng: required(Number),
  phone: required(String),
  email: required(String),
  hours: [{ _id: false, day: required(Number), open: required(String), close: required(String) }],
  timeZone: required(String),
  currency: required(String),
});
