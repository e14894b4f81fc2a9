import { toString as renderQrCode } from 'qrcode';

/** The margin is in modules. Scanners need a light border of that width around the code. */
export function createQrCodeSvg(text: string, margin: number): Promise<string> {
  return renderQrCode(text, { type: 'svg', margin });
}
