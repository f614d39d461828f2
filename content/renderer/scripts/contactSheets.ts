import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stage } from '../drawing/stage';
import { contactSheet, type Strip } from '../output/contactSheet';
import type { Subject } from '../scene';
import { subjects } from '../subjects';

const FOLDER = join(__dirname, '../../../.cache/sheets');
const PER_SHEET = 12;

function stripOf([label, subject]: [string, Subject]): Strip {
  const { telling } = subject.motion;
  const isRepetition = telling > 0.1 && subject.motion.poseAt(0.5).effort === 1;
  const phases = isRepetition ? [0, 0.25, 0.5] : [0.7, 0.85, 1].map((turn) => (telling + turn) % 1);
  return { label, pictures: phases.map(stage(subject)) };
}

const wanted = new RegExp(process.argv.slice(2).join('|'));
const chosen = [...subjects].filter(([id]) => wanted.test(id));

rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });
for (let first = 0; first < chosen.length; first += PER_SHEET) {
  const sheet = contactSheet(chosen.slice(first, first + PER_SHEET).map(stripOf), 2, 0.88);
  const file = join(FOLDER, `${first / PER_SHEET + 1}.jpg`);
  writeFileSync(file, sheet.encodeSync('jpeg', 88));
  console.log(file);
}
