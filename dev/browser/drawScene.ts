/** The picture repeats after one slow breath. */
export const BREATH_SEC = 5;

export type Room = Record<'wall' | 'sky' | 'sun' | 'hill' | 'top', string>;

export const DAY_ROOMS: [Room, Room, ...Room[]] = [
  { wall: '#C9B79A', sky: '#DCEBF0', sun: '#F3D58B', hill: '#9DB59A', top: '#3F6F66' },
  { wall: '#9FB7AF', sky: '#F6E3C5', sun: '#EDA866', hill: '#7E9C8B', top: '#B9694A' },
  { wall: '#D8B3A0', sky: '#FBEBD0', sun: '#F0B860', hill: '#B7A879', top: '#4C5A80' },
  { wall: '#9DB0C7', sky: '#E6EAEE', sun: '#FAFAF5', hill: '#A9B5A6', top: '#C99A3F' },
  { wall: '#B7A9C4', sky: '#F2C9AE', sun: '#E08E45', hill: '#857BA0', top: '#56704F' },
];

export const NIGHT_ROOMS: Room[] = [
  { wall: '#8D89A8', sky: '#3B4068', sun: '#F1EBD3', hill: '#2E3354', top: '#D9C7A3' },
  { wall: '#6F8582', sky: '#2C3A4E', sun: '#E9E6D2', hill: '#222E3C', top: '#A85B5B' },
];

/** Someone by a window, breathing slowly. It is drawn on a 90 by 160 grid and fills the canvas. */
export function drawScene(
  context: CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D,
  { wall, sky, sun, hill, top }: Room,
  sec: number,
): void {
  const breath = Math.sin((2 * Math.PI * sec) / BREATH_SEC);
  const fill = (colour: string, path: string) => {
    context.fillStyle = colour;
    context.fill(new Path2D(path));
  };
  const oval = (colour: string, x: number, y: number, across: number, down = across) =>
    fill(colour, `M${x} ${y - down}a${across} ${down} 0 1 0 .01 0z`);

  context.reset();
  context.scale(context.canvas.width / 90, context.canvas.height / 160);
  fill(wall, 'M0 0h90v160H0z');

  fill('#FFFFFF66', 'M50 88V46a18 18 0 0 1 36 0v42z');
  fill(sky, 'M52 86V46a16 16 0 0 1 32 0v40z');
  oval(sun, 71, 52 + breath / 2, 5);
  fill(hill, 'M52 86V76q10-8 18-3t14-3v16z');

  context.translate(0, breath * 0.8);
  oval('#3E322D', 44, 77, 17, 19);
  fill(top, 'M8 162v-30q0-28 36-30 36 2 36 30v30z');
  fill('#B9866A', 'M38 92h12v11a6 6 0 0 1-12 0z');
  oval('#CF9C7E', 44, 81, 13.5, 16.5);
  fill('#3E322D', 'M29 80q0-19 15-19t15 19q-5-5-8-11-9 8-22 11z');

  Object.assign(context, { strokeStyle: '#5B4036', lineWidth: 0.8, lineCap: 'round' });
  context.stroke(new Path2D('M36.5 82q2 2 4 0m7 0q2 2 4 0M41 90q3 1.6 6 0'));
}
