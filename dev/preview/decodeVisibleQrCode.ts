import jsQR from 'jsqr';

const MIN_CODE_WIDTH = 150;
/** jsqr misjudges the grid of a dense code at some sizes, so it gets several, like frames. */
const RASTER_SIZES = [1200, 900, 1050, 1500];

function decodeImage(image: HTMLImageElement, size: number): string | null {
  const context = new OffscreenCanvas(size, size).getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  context.fillStyle = 'white';
  context.fillRect(0, 0, size, size);
  context.drawImage(image, 0, 0, size, size);
  return jsQR(context.getImageData(0, 0, size, size).data, size, size)?.data ?? null;
}

async function decodeSvg(svg: SVGSVGElement): Promise<string | null> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  return RASTER_SIZES.reduce<string | null>((text, size) => text ?? decodeImage(image, size), null);
}

/** Reads the QR code that `screen` draws, from its pixels. Returns `null` when there is none. */
export async function decodeVisibleQrCode(screen: Document): Promise<string | null> {
  const candidates = [...screen.querySelectorAll('svg')].filter(
    svg => svg.getBoundingClientRect().width >= MIN_CODE_WIDTH,
  );
  const texts = await Promise.all(candidates.map(decodeSvg));
  return texts.find(text => text !== null) ?? null;
}
