import { type PointerEvent, useImperativeHandle, useRef } from 'react';

import type { SignaturePadProps } from '@/services/device-views';
import { COLORS } from '@/theme';

import { getCanvasBase64 } from './browser-pickers';

type CanvasPointerEvent = PointerEvent<HTMLCanvasElement>;

function extendStroke({ currentTarget: canvas, nativeEvent, pointerId }: CanvasPointerEvent) {
  const context = canvas.getContext('2d');
  if (!context || !canvas.hasPointerCapture(pointerId)) return;
  context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
  context.stroke();
}

function startStroke(event: CanvasPointerEvent) {
  const canvas = event.currentTarget;
  // Assigning a size erases the canvas.
  if (canvas.width !== canvas.clientWidth || canvas.height !== canvas.clientHeight) {
    Object.assign(canvas, { width: canvas.clientWidth, height: canvas.clientHeight });
  }
  const context = canvas.getContext('2d');
  if (!context) return;
  Object.assign(context, {
    lineWidth: 2.5,
    lineCap: 'round',
    strokeStyle: COLORS.light.foreground,
  });
  context.beginPath();
  canvas.setPointerCapture(event.pointerId);
  extendStroke(event);
}

export function SignatureCanvas({ ref, onChange }: SignaturePadProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => ({ clear: () => canvasRef.current?.getContext('2d')?.reset() }));

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label="Draw signature"
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={(event) => onChange(getCanvasBase64(event.currentTarget, 'image/png'))}
      className="absolute inset-0 h-full w-full touch-none bg-white"
    />
  );
}
