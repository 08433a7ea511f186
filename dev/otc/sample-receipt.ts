import sharp from 'sharp';

/** A drawn bank transfer confirmation, as a JPEG. */
export function drawSampleReceipt(): Promise<Buffer> {
  const rows = [150, 184, 218, 252].map(
    (y) => `<rect x="48" y="${y}" width="110" height="12" rx="6"/>
      <rect x="272" y="${y}" width="160" height="12" rx="6"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="300">
    <rect width="480" height="300" fill="#eef2f4"/><circle cx="240" cy="76" r="40" fill="#2f9e6b"/>
    <path d="M221 77l14 14 25-28" fill="none" stroke="#fff" stroke-width="8" stroke-linecap="round"/>
    <g fill="#9db0b9">${rows.join('')}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
