import type { ChartPoint } from '@sycee/domain/api/prices';
import { area, line } from 'd3-shape';

interface Frame {
  width: number;
  height: number;
  /** Kept free above and below, for the stroke. */
  margin: number;
}

/** From 0 at the least value to 1 at the greatest. Values that never differ sit in the middle. */
function scaleOf(values: number[]) {
  const [least, greatest] = [Math.min(...values), Math.max(...values)];
  return (value: number) => (greatest > least ? (value - least) / (greatest - least) : 0.5);
}

/** Where each price lies in the frame, and the SVG paths through and under them. */
export function plot(points: readonly ChartPoint[], { width, height, margin }: Frame) {
  const across = scaleOf(points.map(({ time }) => time));
  const up = scaleOf(points.map(({ price }) => price));
  const spots = points.map(({ time, price }): [x: number, y: number] => [
    across(time) * width,
    margin + (1 - up(price)) * (height - 2 * margin),
  ]);
  return {
    spots,
    line: line().digits(1)(spots) ?? '',
    area: area().digits(1).y0(height)(spots) ?? '',
    nearest(x: number): number {
      const distances = spots.map(([spotX]) => Math.abs(spotX - x));
      return distances.indexOf(Math.min(...distances));
    },
  };
}
