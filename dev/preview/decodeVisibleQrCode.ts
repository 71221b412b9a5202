import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const MIN_CODE_WIDTH = 150;
const RASTER_SIZE = 1200;

// Without this override, the library downloads its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

async function rasterizeSvg(svg: SVGSVGElement): Promise<ImageData> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const context = new OffscreenCanvas(RASTER_SIZE, RASTER_SIZE).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.drawImage(image, 0, 0, RASTER_SIZE, RASTER_SIZE);
  return context.getImageData(0, 0, RASTER_SIZE, RASTER_SIZE);
}

/** Reads the QR code that `screen` draws, from its pixels. Returns `null` when there is none. */
export async function decodeVisibleQrCode(screen: Document): Promise<string | null> {
  const candidates = [...screen.querySelectorAll('svg')].filter(
    svg => svg.getBoundingClientRect().width >= MIN_CODE_WIDTH,
  );
  const codes = await Promise.all(
    candidates.map(async svg => readBarcodes(await rasterizeSvg(svg), { formats: ['QRCode'] })),
  );
  return codes.flat()[0]?.text ?? null;
}
