/** An upright 3:4 drawing of a pump and an oxygenator. Its top is light and its bottom is dark. */
const CIRCUIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 400" width="300" height="400">
  <rect width="300" height="400" fill="#CFE3E6"/>
  <rect y="250" width="300" height="150" fill="#2B3A45"/>
  <rect x="232" width="8" height="250" fill="#8FA3AD"/>
  <g fill="none" stroke-width="9" stroke-linecap="round">
    <path d="M0 40h60q25 0 25 25v260a45 45 0 0 0 90 0V215" stroke="#7D1F35"/>
    <path d="M205 130q60-10 95-70" stroke="#DC3545"/>
  </g>
  <path d="M45 70h80l-12 110H57z" fill="#F4FAFB"/>
  <path d="M51 125h68l-6 55H57z" fill="#7D1F35"/>
  <rect x="150" y="120" width="62" height="100" rx="16" fill="#F4FAFB"/>
  <rect x="158" y="140" width="46" height="60" rx="6" fill="#DC3545"/>
  <circle cx="130" cy="325" r="36" fill="#AEBDC4"/>
  <path d="M113 342l34-34" stroke="#F4FAFB" stroke-width="16" stroke-linecap="round"/>
</svg>`;

/** A JPEG APP1 segment: a big-endian TIFF structure with an orientation and a GPS directory. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe1 0064 457869660000', // marker, length, "Exif"
    '4d4d 002a 00000008 0002', // TIFF header, and a first directory of 2 entries
    '0112 0003 00000001 00060000', // Orientation 6: rotate 90° clockwise to display
    '8825 0004 00000001 00000026 00000000', // GPS directory at offset 38
    '0002 0001 0002 00000002 4e000000', // 2 entries; GPSLatitudeRef "N"
    '0002 0005 00000003 00000044 00000000', // GPSLatitude at offset 68
    '00000027 00000001 0000002c 00000001 00000015 00000001', // 39° 44′ 21″
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** Creates a portrait JPEG as a phone camera saves it: landscape pixels, with an orientation and GPS tags. */
export async function createCameraPhoto(page, { width, height } = { width: 900, height: 1200 }) {
  const dataUrl = await page.evaluate(
    async ({ svg, width, height }) => {
      const drawing = new Image();
      drawing.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      await drawing.decode();
      const canvas = Object.assign(document.createElement('canvas'), { width: height, height: width });
      const context = canvas.getContext('2d');
      context.rotate(-Math.PI / 2);
      context.drawImage(drawing, -width, 0, width, height);
      return canvas.toDataURL('image/jpeg');
    },
    { svg: CIRCUIT_SVG, width, height },
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}

/** Decodes `jpeg`, a copy of the sample photo, and returns its size and whether its light side is at the top. */
export function measurePhoto(page, jpeg) {
  return page.evaluate(async (base64) => {
    const bitmap = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const getBrightness = (y) => context.getImageData(0, y, 1, 1).data[1];
    const isUpright = getBrightness(0) > 128 && getBrightness(bitmap.height - 1) < 128;
    return { width: bitmap.width, height: bitmap.height, isUpright };
  }, jpeg.toString('base64'));
}
