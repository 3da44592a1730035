/** Type on the picture: its size in pixels, and a colour of the theme. */
export interface Type {
  size: number;
  colour: string;
  weight?: number;
  spacing?: number;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Draws in the theme's colours, which it takes by their variables' names. */
export class Pen {
  private readonly theme = getComputedStyle(document.documentElement);
  private readonly context: CanvasRenderingContext2D;

  constructor(canvas: HTMLCanvasElement) {
    this.context = canvas.getContext('2d') as CanvasRenderingContext2D;
    this.context.textAlign = 'center';
    this.context.imageSmoothingQuality = 'high';
  }

  /** A canvas does not wait for the parts of the typeface that a text needs. */
  async loadTypeFor(text: string): Promise<void> {
    await document.fonts.load(this.fontOf({ size: 16, colour: '' }), text).catch(console.warn);
  }

  fill({ x, y, width, height }: Box, colour: string): void {
    this.context.fillStyle = this.theme.getPropertyValue(colour);
    this.context.fillRect(x, y, width, height);
  }

  frame(box: Box, inset: number, lineWidth: number, colour: string): void {
    const { x, y, width, height } = box;
    this.context.strokeStyle = this.theme.getPropertyValue(colour);
    this.context.lineWidth = lineWidth;
    this.context.strokeRect(x + inset, y + inset, width - 2 * inset, height - 2 * inset);
  }

  /** Cropped to fill the box. */
  image(image: HTMLImageElement, { x, y, width, height }: Box): void {
    const scale = Math.min(image.width / width, image.height / height);
    const [across, down] = [width * scale, height * scale];
    const [left, top] = [(image.width - across) / 2, (image.height - down) / 2];
    this.context.drawImage(image, left, top, across, down, x, y, width, height);
  }

  /** Centred on `x`, and set smaller if it would be wider than `room`. */
  text(text: string, x: number, y: number, room: number, type: Type): void {
    const size = type.size * Math.min(1, room / this.widthOf(text, type));
    this.use({ ...type, size });
    this.context.fillText(text, x, y, room);
  }

  /** At most so many lines. The last ends in an ellipsis if there is more. */
  wrap(text: string, room: number, maxLines: number, type: Type): string[] {
    const lines: string[] = [];
    for (const word of text.split(' ')) {
      const longer = `${lines.at(-1)} ${word}`;
      if (lines.length > 0 && this.widthOf(longer, type) <= room) lines.splice(-1, 1, longer);
      else lines.push(word);
    }
    if (lines.length > maxLines) lines.splice(maxLines - 1, Infinity, `${lines[maxLines - 1]}…`);
    return lines;
  }

  private widthOf(text: string, type: Type): number {
    this.use(type);
    return this.context.measureText(text).width;
  }

  private use(type: Type): void {
    this.context.font = this.fontOf(type);
    this.context.letterSpacing = `${type.spacing ?? 0}px`;
    this.context.fillStyle = this.theme.getPropertyValue(type.colour);
  }

  private fontOf({ size, weight = 600 }: Type): string {
    return `${weight} ${size}px ${this.theme.getPropertyValue('--serif')}`;
  }
}
