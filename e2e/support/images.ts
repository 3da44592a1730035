/** The image's left half has a colour. Its right half is blue or, in a PNG, transparent. */
export async function paint(
  page,
  { width = 60, height = 90, colour = 'red', type = 'image/jpeg' } = {},
) {
  const dataUrl = await page.evaluate(
    ({ width, height, colour, type }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = canvas.getContext('2d');
      pen.fillStyle = 'blue';
      if (type === 'image/jpeg') pen.fillRect(0, 0, width, height);
      pen.fillStyle = colour;
      pen.fillRect(0, 0, width / 2, height);
      return canvas.toDataURL(type);
    },
    { width, height, colour, type },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** The image fields of a cover in a backup. */
export async function picture(page, colour = 'red', width = 60, height = 90) {
  return { width, height, jpeg: (await paint(page, { colour, width, height })).toString('base64') };
}

/** Adds EXIF data: orientation 6 (turn clockwise), followed by a place name. */
export function withExif(jpeg, place) {
  const tiff = Buffer.from(
    '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000',
    'hex',
  );
  const body = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(place)]);
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from([0xff, 0xe1, 0, body.length + 2]),
    body,
    jpeg.subarray(2),
  ]);
}

/** The colour that an image on the screen has at a point given in fractions. */
export function colourAt(image, x = 0.2, y = 0.2) {
  return image.evaluate(
    (element, { x, y }) => {
      if (!element.naturalWidth) return null;
      const pen = new OffscreenCanvas(100, 100).getContext('2d');
      pen.drawImage(element, 0, 0, 100, 100);
      const bits = [...pen.getImageData(x * 100, y * 100, 1, 1).data]
        .slice(0, 3)
        .map((value) => Number(value > 127));
      return (
        { '100': 'red', '010': 'lime', '001': 'blue', '111': 'white' }[bits.join('')] ?? 'other'
      );
    },
    { x, y },
  );
}
