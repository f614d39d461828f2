import { type Canvas, createCanvas } from '@napi-rs/canvas';

export interface Strip {
  label: string;
  pictures: Canvas[];
}

const SHEET_WIDTH = 1980;

/** Labelled strips of pictures, `across` to a row. `crop` is the share of each one's width to keep. */
export function contactSheet(strips: Strip[], across: number, crop = 1): Canvas {
  const firstStrip = strips[0]?.pictures ?? [];
  const [sample] = firstStrip;
  if (!sample) throw new Error('A sheet needs at least one picture');
  const { length } = firstStrip;
  const width = SHEET_WIDTH / across / length;
  const height = (width * sample.height) / (sample.width * crop);
  const sheet = createCanvas(SHEET_WIDTH, Math.ceil(strips.length / across) * height);
  const context = sheet.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.font = 'bold 17px sans-serif';
  context.fillStyle = context.strokeStyle = '#FDE68A';
  strips.forEach(({ label, pictures }, index) => {
    const [x, y] = [(index % across) * width * length, Math.floor(index / across) * height];
    pictures.forEach((picture, column) => {
      const kept = picture.width * crop;
      const source = [(picture.width - kept) / 2, 0, kept, picture.height] as const;
      context.drawImage(picture, ...source, x + column * width, y, width, height);
    });
    context.strokeRect(x, y, width * length, height);
    context.fillText(label, x + 6, y + 18);
  });
  return sheet;
}
