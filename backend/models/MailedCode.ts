import { defineModel, required, type Row } from './defineModel';

/** The one live sign-in code of an address, which is the `_id`. */
export interface MailedCodeRow extends Row {
  hash: string;
  triesLeft: number;
  expiresAt: Date;
  /** Real time, unlike `expiresAt`: MongoDB sweeps old rows by it. */
  storedAt: Date;
}

export const MailedCode = defineModel<MailedCodeRow>(
  'MailedCode',
  {
    hash: required(String),
    triesLeft: required(Number),
    expiresAt: required(Date),
    storedAt: required(Date),
  },
  [[{ storedAt: 1 }, { expireAfterSeconds: 3600 }]],
);
