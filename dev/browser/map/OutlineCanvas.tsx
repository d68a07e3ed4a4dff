import {
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

import type {ColorScheme} from '@/constants/theme';
import type {CountryOutlines} from '@/dev/browser/map/countryOutlines';
import {drawOutlines, MAP_COLORS} from '@/dev/browser/map/drawOutlines';
import type {Viewport} from '@/domain/map/viewport';

async function loadOutlines(): Promise<CountryOutlines> {
  return (await import('@/dev/browser/map/countryOutlines')).COUNTRY_OUTLINES;
}

export function OutlineCanvas({
  camera,
  size,
  colorScheme,
}: Viewport & {colorScheme: ColorScheme}): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [outlines, setOutlines] = useState<CountryOutlines | null>(null);

  useEffect(() => {
    loadOutlines().then(setOutlines, (error: unknown) =>
      console.info('Failed to load the country outlines', error),
    );
  }, []);

  useLayoutEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (context && outlines) {
      context.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0);
      drawOutlines(context, outlines, {camera, size}, colorScheme);
    }
  }, [outlines, camera, size, colorScheme]);

  return (
    <canvas
      ref={canvasRef}
      data-testid={outlines ? 'map-outlines' : undefined}
      width={size.width * devicePixelRatio}
      height={size.height * devicePixelRatio}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        background: MAP_COLORS[colorScheme].water,
      }}
    />
  );
}
