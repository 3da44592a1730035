import { Problem } from '#models/failures/problem';

export interface Licence {
  name: string;
  text: string;
}

/** The texts are wrapped for a wider screen than a phone's. */
const WRAPPED_LINE = /^([^-\n].{50,})\n *(?=[^\s-])/gm;

async function read(path: string): Promise<string> {
  const reply = await fetch(path).catch(() => null);
  if (!reply?.ok) throw new Problem('licences.notLoaded');
  return (await reply.text()).replace(WRAPPED_LINE, '$1 ');
}

/** The build lists what it bundles. The typeface and the reader inside a `.wasm` file escape it. */
export async function readLicences(): Promise<Licence[]> {
  const [bundled, typeface, reader] = await Promise.all([
    read('3rdpartylicenses.txt'),
    read('licenses/literata/LICENSE'),
    read('licenses/zxing-cpp.txt'),
  ]);
  const packages = bundled.matchAll(/^Package: (.+)\n([^]*?)^-{80}$/gm);
  return [
    ...[...packages].map(([, name = '', text = '']) => ({ name, text })),
    { name: 'Literata', text: typeface },
    { name: 'zxing-cpp', text: reader },
  ].sort((a, b) => a.name.localeCompare(b.name));
}
