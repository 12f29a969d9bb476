import { range } from 'es-toolkit';
import sharp from 'sharp';

// Scenes are SVG fragments in a 400x300 view box.

function drawSky(topColor: string, horizonColor: string): string {
  return `<linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${horizonColor}"/>
    </linearGradient><rect width="400" height="300" fill="url(#sky)"/>`;
}

function drawGer(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
      <ellipse rx="46" ry="4" opacity=".2"/><path d="M3-42v-13h2v13z" fill="#444"/>
      <path d="M-40 0v-22h80v22z" fill="#e9e3d5"/><path d="M-42-22l35-20h14l35 20z" fill="#faf6ec"/>
      <path d="M-40-15h80M-40-7h80" stroke="#a39a85" stroke-width=".6"/>
      <path d="M-7 0v-19h14v19z" fill="#e0752d"/>
    </g>`;
}

function drawStar(index: number): string {
  const [x, y] = [(index * index * 37) % 401, (index * 71) % 197];
  return `<circle cx="${x}" cy="${y}" r="${0.3 + (index % 4) / 5}" fill="#fff"/>`;
}

const SCENES = {
  dunes: `${drawSky('#4d94d0', '#f6e3c0')}<circle cx="310" cy="70" r="20" fill="#fff8e0"/>
    <path d="M0 170Q70 150 130 105Q210 165 290 135Q350 150 400 140V300H0z" fill="#e9b96e"/>
    <path d="M130 105Q120 160 190 200L0 230V170Q70 150 130 105z" fill="#c48a45"/>
    <path d="M0 235Q130 215 260 172Q330 205 400 210V300H0z" fill="#f3cb87"/>
    <path d="M260 172Q215 225 290 300H0V235Q130 215 260 172z" fill="#d69c52"/>`,
  cliffs: `${drawSky('#5b4b8a', '#ffb56b')}<circle cx="320" cy="178" r="26" fill="#ffe9b0"/>
    <path d="M0 192H400V300H0z" fill="#b8623a"/>
    <path d="M0 108H95l10 26 22 4 6-20h62l12 42 30 14 34 52H0z" fill="#d9531e"/>
    <path d="M40 108l14 60-20 58H0V108zM150 118l10 56-22 52h-34l23-88 6-20z" fill="#a23818"/>
    <path d="M0 250Q150 215 400 262V300H0z" fill="#7d3a22"/>`,
  gorge: `${drawSky('#3f86c9', '#dcecf5')}
    <path d="M90 220l80-110 40 42 36-28 80 96z" fill="#8394a3"/><path d="M0 205H400V300H0z" fill="#6f9a52"/>
    <path d="M0 20l60 30 30 62 44 30 44 72L0 280z" fill="#4f565c"/>
    <path d="M400 10l-70 50-18 62-46 34-40 56 174 60z" fill="#6d6a66"/>
    <path d="M200 206q-22 26 4 42t-44 52h110q20-36-34-58t-30-36z" fill="#d8eef7"/>`,
  camp: `${drawSky('#3b8ad4', '#e8f2f7')}
    <path d="M0 180l70-36 50 20 80-42 90 44 50-18 60 30v30H0z" fill="#8d95ad"/>
    <path d="M0 190Q200 176 400 192V300H0z" fill="#b9ad6c"/>
    ${drawGer(320, 212, 0.7)}${drawGer(235, 224, 0.95)}${drawGer(105, 256, 1.7)}`,
  night: `${drawSky('#070c26', '#31427a')}${range(220).map(drawStar).join('')}
    <path d="M0 215Q140 192 400 220V300H0z" fill="#151a2c"/>
    <g opacity=".8">${drawGer(250, 258, 1.4)}</g>`,
};

export type SceneName = keyof typeof SCENES;

/** Returns a 4:3 JPEG. */
export function drawPhoto(sceneName: SceneName, widthPx = 1_600): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300"
    width="${widthPx}" height="${widthPx * 0.75}">${SCENES[sceneName]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
