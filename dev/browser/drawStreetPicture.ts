export const PICTURE_SIZE = { width: 1200, height: 900 };

const STREET_TOP = 640;
const HOUSE_WIDTH = 200;
const HOUSES = [
  { top: 250, wall: '#F2C14E', awning: '#C8452F' },
  { top: 150, wall: '#7FB7A4', awning: '#F4EBD9' },
  { top: 300, wall: '#E8907A', awning: '#2F6F73' },
  { top: 110, wall: '#F4EBD9', awning: '#D9822B' },
  { top: 220, wall: '#8FA9D0', awning: '#C8452F' },
  { top: 320, wall: '#F2C14E', awning: '#2F6F73' },
];

/** Returns a row of shophouses as a JPEG data URL. */
export function drawStreetPicture(): string {
  const canvas = Object.assign(document.createElement('canvas'), PICTURE_SIZE);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  const fillRectangle = (color: string, ...bounds: [number, number, number, number]): void => {
    context.fillStyle = color;
    context.fillRect(...bounds);
  };

  fillRectangle('#CDE6F5', 0, 0, canvas.width, STREET_TOP);
  HOUSES.forEach(({ top, wall, awning }, index) => {
    const left = index * HOUSE_WIDTH;
    fillRectangle(wall, left, top, HOUSE_WIDTH - 4, STREET_TOP - top);
    for (let windowTop = top + 36; windowTop < STREET_TOP - 230; windowTop += 104) {
      fillRectangle('#3D5566', left + 32, windowTop, 48, 64);
      fillRectangle('#3D5566', left + 116, windowTop, 48, 64);
    }
    fillRectangle('#3A3230', left + 24, STREET_TOP - 120, HOUSE_WIDTH - 52, 120);
    fillRectangle(awning, left + 10, STREET_TOP - 156, HOUSE_WIDTH - 24, 40);
  });
  fillRectangle('#565B66', 0, STREET_TOP, canvas.width, canvas.height);
  fillRectangle('#C9C2B4', 0, STREET_TOP, canvas.width, 44);
  HOUSES.forEach((_, index) => fillRectangle('#F4EBD9', index * HOUSE_WIDTH + 40, 790, 110, 10));
  return canvas.toDataURL('image/jpeg', 0.7);
}
