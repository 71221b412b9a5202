import jsQR from 'jsqr';

const MIN_CODE_WIDTH = 150;
const RASTER_SIZE = 1200;

async function decodeSvg(svg: SVGSVGElement): Promise<string | null> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();

  const context = new OffscreenCanvas(RASTER_SIZE, RASTER_SIZE).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, RASTER_SIZE, RASTER_SIZE);
  context.drawImage(image, 0, 0, RASTER_SIZE, RASTER_SIZE);
  const { data } = context.getImageData(0, 0, RASTER_SIZE, RASTER_SIZE);
  return jsQR(data, RASTER_SIZE, RASTER_SIZE)?.data ?? null;
}

/** Reads the QR code that `screen` draws, from its pixels. Returns `null` when there is none. */
export async function decodeVisibleQrCode(screen: Document): Promise<string | null> {
  const candidates = [...screen.querySelectorAll('svg')].filter(
    svg => svg.getBoundingClientRect().width >= MIN_CODE_WIDTH,
  );
  const texts = await Promise.all(candidates.map(decodeSvg));
  return texts.find(text => text !== null) ?? null;
}
