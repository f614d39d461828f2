import { defineModel, required, type Row } from './defineModel';

export interface ClubRow extends Row {
  name: string;
  address: string;
  lat: number;
  lng: number;
  phone: string;
  email: string;
  /** Day 0 is Monday. A day that is not listed is closed. */
  hours: { day: number; open: string; close: string }[];
  timeZone: string;
}

export const Club = defineModel<ClubRow>('Club', {
  name: required(String),
  address: required(String),
  lat: required(Number),
  lng: required(Number),
  phone: required(String),
  email: required(String),
  hours: [{ _id: false, day: required(Number), open: required(String), close: required(String) }],
  timeZone: required(String),
});
