// Drawn here because every icon taken from `ionicons` is loaded at start, whichever screen uses it.

export function lineIcon(path: string): string {
  return `data:image/svg+xml;utf8,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24'><path d='${path}' fill='none' stroke='currentColor' stroke-width='1.5' stroke-linecap='round' stroke-linejoin='round'/></svg>`;
}

export const barcodeIcon = lineIcon(
  'M2 8V4h4M18 4h4v4M22 16v4h-4M6 20H2v-4M6 8v8M9 8v8M10 8v8M13 8v8M17 8v8M18 8v8',
);
export const cameraIcon = lineIcon('M2 7h5l2-3h6l2 3h5v13H2zM12 9a4 4 0 1 0 0 8 4 4 0 0 0 0-8');
export const compassIcon = lineIcon('M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20M16 8l-2 6-6 2 2-6z');
export const rosetteIcon = lineIcon(
  'M12 2a7 7 0 1 0 0 14 7 7 0 0 0 0-14M12 6a3 3 0 1 0 0 6 3 3 0 0 0 0-6M8 15l-1 7 5-2 5 2-1-7',
);
export const torchIcon = lineIcon('M7 2h10v4l-2.5 4v12h-5V10L7 6zM7 6h10M12 13v2');
