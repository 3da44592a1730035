interface Scene {
  /** EAN-13 codes, one above the other. */
  codes: string[];
  degrees?: number;
  blur?: number;
  /** Moves the codes up or down, in pixels. */
  shift?: number;
}

interface FakeCamera {
  /** The name of the error with which `getUserMedia` rejects. */
  error: string | null;
  hasTorch: boolean;
  isTorchOn: boolean;
  /** The labels of the lenses. The first is the one that the system chooses. */
  lenses: string[];
  /** The permission prompt stays open until this resolves. */
  prompt?: Promise<void>;
  requests: MediaStreamConstraints[];
  tracks: MediaStreamTrack[];
  show(scene: Scene): void;
}

declare global {
  var camera: FakeCamera;
}

/** Runs in the page. Puts a stream of drawn barcodes in the place of the camera. */
export function installCamera(options: Partial<FakeCamera> = {}): void {
  const [WIDTH, HEIGHT, MODULE] = [720, 1280, 3];
  const RIGHT = [114, 102, 108, 66, 92, 78, 80, 68, 72, 116];
  const MIRRORED_BY_FIRST_DIGIT = [0, 11, 13, 14, 19, 25, 28, 21, 22, 26];

  function modulesOf(code: string): string {
    const [first = 0, ...digits] = [...code].map(Number);
    const patterns = digits.map((digit, index) => {
      const bits = [...(RIGHT[digit] ?? 0).toString(2)];
      if (index >= 6) return bits.join('');
      const isMirrored = ((MIRRORED_BY_FIRST_DIGIT[first] ?? 0) >> (5 - index)) & 1;
      return (isMirrored ? bits.reverse() : bits.map((bit) => 1 - Number(bit))).join('');
    });
    return `101${patterns.slice(0, 6).join('')}01010${patterns.slice(6).join('')}101`;
  }

  // Tests seed the library from a page that is no HTML.
  if (document.contentType !== 'text/html') return;
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;

  function show({ codes, degrees = 0, blur = 0, shift = 0 }: Scene): void {
    pen.fillStyle = '#4d6a5c';
    pen.fillRect(0, 0, WIDTH, HEIGHT);
    pen.save();
    pen.translate(WIDTH / 2, HEIGHT / 2 + shift);
    pen.rotate((degrees * Math.PI) / 180);
    codes.forEach((code, row) => {
      const top = (row - codes.length / 2) * 140;
      pen.fillStyle = '#eee9df';
      pen.fillRect(-62 * MODULE, top, 124 * MODULE, 140);
      pen.fillStyle = '#222';
      [...modulesOf(code)].forEach((bit, index) => {
        if (bit === '1') pen.fillRect((index - 47) * MODULE, top + 20, MODULE, 100);
      });
    });
    pen.restore();
    if (!blur) return;
    pen.filter = `blur(${blur}px)`;
    pen.drawImage(canvas, 0, 0);
    pen.filter = 'none';
  }

  const camera: FakeCamera = {
    error: null,
    hasTorch: false,
    isTorchOn: false,
    lenses: ['Back Camera'],
    requests: [],
    tracks: [],
    show,
    ...options,
  };
  globalThis.camera = camera;
  show({ codes: [] });
  // A canvas sends a frame only when it has been drawn on.
  setInterval(() => pen.fillRect(0, 0, 1, 1), 1000 / 30);

  const getUserMedia = async (constraints: MediaStreamConstraints): Promise<MediaStream> => {
    camera.requests.push(constraints);
    await camera.prompt;
    if (camera.error) throw new DOMException('', camera.error);
    const stream = canvas.captureStream();
    const torch = {
      getCapabilities: () => ({ torch: camera.hasTorch }),
      applyConstraints: async ({ advanced }: { advanced: [{ torch: boolean }] }) =>
        void (camera.isTorchOn = advanced[0].torch),
    };
    const { deviceId } = constraints.video as { deviceId?: { exact: string } };
    const label = { value: deviceId?.exact ?? camera.lenses[0] };
    for (const track of stream.getTracks()) {
      camera.tracks.push(Object.defineProperty(Object.assign(track, torch), 'label', label));
    }
    return stream;
  };
  // Labels show only once the camera has been allowed.
  const enumerateDevices = async (): Promise<object[]> =>
    camera.lenses.map((name) => ({ deviceId: name, label: camera.tracks.length > 0 ? name : '' }));
  Object.defineProperty(navigator, 'mediaDevices', { value: { getUserMedia, enumerateDevices } });
}

/** A valid ISBN for each number. */
export function isbnOf(number: number): string {
  const stem = `978${String(316_148_410 + number * 7919).padStart(9, '0')}`;
  const sum = [...stem].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 ? 3 : 1),
    0,
  );
  return `${stem}${(10 - (sum % 10)) % 10}`;
}
