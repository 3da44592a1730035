import { clothOf } from '#shared/book/book-cover';
import { type Box, Pen } from './pen';

interface Jacket {
  title: string;
  image: HTMLImageElement | null;
}

/** All that the picture shows, already in the reader's language. */
export interface PictureContent {
  heading: string;
  name: string;
  totals: { amount: string; unit: string }[];
  periods: { name: string; books: number; amount: string }[];
  jackets: Jacket[];
  footnotes: string[];
}

export const MAX_JACKETS = 16;
export const MAX_PERIODS = 12;

/** Four to five, which photo feeds show uncropped. */
const PAGE: Box = { x: 0, y: 0, width: 1080, height: 1350 };
const LEFT = 100;
const WIDTH = PAGE.width - 2 * LEFT;
const MIDDLE = PAGE.width / 2;
const CHART = { base: 700, height: 130 };
const SHELVES = { top: 775, height: 400, gap: 12, board: 10, oneRowUpTo: 6 };

function rule(pen: Pen, y: number, colour: string, height = 2): void {
  pen.fill({ x: LEFT, y, width: WIDTH, height }, colour);
}

function drawHead(pen: Pen, { heading, name, totals }: PictureContent): void {
  const caps = { size: 28, colour: '--accent', spacing: 6 };
  pen.text(heading.toUpperCase(), MIDDLE, 135, WIDTH, caps);
  pen.text(name, MIDDLE, 290, WIDTH * 0.8, { size: 160, colour: '--ink' });
  rule(pen, 335, '--accent');
  rule(pen, 341, '--accent');
  const column = WIDTH / totals.length;
  totals.forEach(({ amount, unit }, at) => {
    const [x, room] = [LEFT + column * (at + 0.5), column - 30];
    pen.text(amount, x, 438, room, { size: 76, colour: '--accent' });
    pen.text(unit, x, 482, room, { size: 28, colour: '--ink-soft', weight: 400 });
    if (at > 0) pen.fill({ x: LEFT + column * at, y: 378, width: 2, height: 112 }, '--rule');
  });
}

function drawChart(pen: Pen, { periods }: PictureContent): void {
  const most = Math.max(...periods.map(({ books }) => books));
  const column = WIDTH / periods.length;
  periods.forEach(({ name, books, amount }, at) => {
    const x = LEFT + column * (at + 0.5);
    const height = (CHART.height * books) / (most || 1);
    const y = CHART.base - height;
    pen.fill({ x: x - 18, y, width: 36, height }, '--accent');
    if (books > 0) pen.text(amount, x, y - 10, column - 6, { size: 24, colour: '--ink' });
    pen.text(name, x, CHART.base + 32, column - 10, { size: 21, colour: '--ink-soft' });
  });
  rule(pen, CHART.base, '--outline');
}

function drawJacket(pen: Pen, { title, image }: Jacket, box: Box): void {
  pen.fill({ ...box, x: box.x + 3 }, '--shadow');
  if (image) return pen.image(image, box);
  pen.fill(box, clothOf(title));
  pen.frame(box, box.width * 0.06, 1, '--gilt');
  const type = { size: box.width * 0.14, colour: '--gilt' };
  const [x, room] = [box.x + box.width / 2, box.width * 0.78];
  pen.wrap(title, room, 5, type).forEach((line, at) => {
    pen.text(line, x, box.y + box.height * 0.28 + at * type.size * 1.25, room, type);
  });
}

function drawShelves(pen: Pen, { jackets }: PictureContent): void {
  const { top, gap, board, oneRowUpTo } = SHELVES;
  const rows = jackets.length > oneRowUpTo ? 2 : 1;
  const perRow = Math.ceil(jackets.length / rows);
  const rowHeight = SHELVES.height / rows;
  const width = Math.min((WIDTH - gap) / perRow - gap, (rowHeight - 3 * board) / 1.5);
  const height = width * 1.5;
  for (let row = 0; row < rows; row++) {
    const inRow = jackets.slice(row * perRow, (row + 1) * perRow);
    const left = MIDDLE - (inRow.length * (width + gap) - gap) / 2;
    const y = top + row * rowHeight + (rowHeight - height - board) / 2;
    inRow.forEach((jacket, at) =>
      drawJacket(pen, jacket, { x: left + at * (width + gap), y, width, height }),
    );
    rule(pen, y + height, '--board-edge', board);
    rule(pen, y + height, '--board', board - 3);
  }
}

/** Gives a PNG. */
export async function paintYear(content: PictureContent): Promise<Blob> {
  const canvas = document.createElement('canvas');
  [canvas.width, canvas.height] = [PAGE.width, PAGE.height];
  const pen = new Pen(canvas);
  await pen.loadTypeFor(JSON.stringify(content));
  pen.fill(PAGE, '--paper');
  pen.frame(PAGE, 36, 5, '--accent');
  pen.frame(PAGE, 48, 1.5, '--accent');
  drawHead(pen, content);
  drawChart(pen, content);
  drawShelves(pen, content);
  const small = { size: 26, colour: '--ink', weight: 400 };
  content.footnotes.forEach((note, at) => {
    pen.text(pen.wrap(note, WIDTH, 1, small).join(), MIDDLE, 1220 + at * 42, WIDTH, small);
  });
  return new Promise((resolve, reject) =>
    canvas.toBlob((png) => (png ? resolve(png) : reject(new Error('The canvas gave no picture.')))),
  );
}
