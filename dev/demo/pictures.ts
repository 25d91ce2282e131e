import type { VehicleKind } from '@odomark/core';
import sharp from 'sharp';
import { seededRandom } from '../drives';

const LIGHTS = {
  day: {
    sky: ['#7DB9EE', '#E3F2FD'],
    sun: '#FFFDE7',
    ridges: ['#A9C4DE', '#7FA6B8', '#5C8F6B'],
    road: '#59616E',
  },
  dawn: {
    sky: ['#9FB4E8', '#FFE0C2'],
    sun: '#FFF4D6',
    ridges: ['#C4B2D0', '#9790B8', '#5F7384'],
    road: '#4E5464',
  },
  dusk: {
    sky: ['#4B3B8F', '#FBA56B'],
    sun: '#FFE3A3',
    ridges: ['#B2708F', '#7A4F85', '#463A69'],
    road: '#37364B',
  },
};

export type Light = keyof typeof LIGHTS;

function ridge(seed: number, depth: number, fill: string): string {
  const random = seededRandom(seed * 10 + depth);
  const peaks = Array.from({ length: 13 }, (_, index) => {
    const rise = random.between(0.3, 1) * (index % 2 ? 190 : 70) * 0.6 ** depth;
    return `${index * 100},${400 + depth * 55 - rise}`;
  });
  return `<polygon points="0,800 ${peaks.join(' ')} 1200,800" fill="${fill}"/>`;
}

function scenery(light: Light, seed: number): string {
  const { sky, sun, ridges } = LIGHTS[light];
  return `<linearGradient id="sky" x2="0" y2="0.55"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>
    <rect width="1200" height="800" fill="url(#sky)"/>
    <circle cx="${seededRandom(seed).between(200, 1000)}" cy="225" r="62" fill="${sun}"/>
    ${ridges.map((fill, depth) => ridge(seed, depth, fill)).join('')}`;
}

function wheel(x: number, y: number, radius: number): string {
  return `<g transform="translate(${x} ${y})"><circle r="${radius}" fill="#16181D"/><circle r="${radius * 0.66}" fill="#CBD2DC"/>
    <circle r="${radius * 0.38}" fill="none" stroke="#2B303A" stroke-width="${radius * 0.36}" stroke-dasharray="${radius * 0.2388}"/></g>`;
}

const BODIES: Record<VehicleKind, (paint: string) => string> = {
  car: (paint) => `<ellipse cx="600" cy="584" rx="320" ry="12" opacity="0.35"/>
    <path d="M300 535Q288 480 308 448L352 386Q362 372 392 370Q520 358 618 372Q660 380 738 440Q840 450 884 474Q912 492 904 535Q902 550 884 550H318Q302 550 300 535Z" fill="${paint}"/>
    <path d="M372 440L402 390Q500 378 606 387Q642 394 696 444Z" fill="#1F2A3C"/>
    <path d="M522 378V448" stroke="${paint}" stroke-width="12"/>
    <path d="M522 448V536M702 448V536M312 468Q600 462 850 480" fill="none" stroke="#000" stroke-width="2" opacity="0.2"/>
    <path d="M842 468L886 482L892 496L848 490Z" fill="#FEF9C3"/><path d="M306 454H344L338 472H298Z" fill="#B91C1C"/>
    <path d="M346 550A62 62 0 1 1 466 550ZM726 550A62 62 0 1 1 846 550Z" fill="#0B0D11"/>
    ${wheel(406, 533, 51)}${wheel(786, 533, 51)}`,
  motorbike: (paint) => `<ellipse cx="600" cy="586" rx="240" ry="10" opacity="0.35"/>
    ${wheel(448, 520, 66)}${wheel(756, 520, 66)}
    <path d="M448 520L560 490M756 520L696 362L664 352" fill="none" stroke="#6B7280" stroke-width="14" stroke-linecap="round"/>
    <path d="M500 420H690L668 520H556Z" fill="#272B34"/><circle cx="596" cy="484" r="24" fill="#6B7280"/>
    <path d="M662 470Q664 534 610 534H540L470 500" fill="none" stroke="#D1D5DB" stroke-width="12" stroke-linecap="round"/>
    <path d="M716 372L706 310Q744 332 760 384Z" fill="#1F2A3C" opacity="0.7"/>
    <path d="M402 384L560 410Q590 364 640 366L690 384L722 366L782 402L730 424L676 470L640 432L530 440Z" fill="${paint}"/>
    <path d="M418 378Q470 372 500 394L566 398L556 416L490 412Z" fill="#16181D"/><path d="M752 392L780 402L750 412Z" fill="#FEF9C3"/>`,
};

async function toJpeg(drawing: string): Promise<Blob> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">${drawing}</svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
  return new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' });
}

export function drawVehicle(kind: VehicleKind, paint: string, light: Light): Promise<Blob> {
  return toJpeg(`${scenery(light, parseInt(paint.slice(1), 16))}
    <rect y="505" width="1200" height="295" fill="${LIGHTS[light].road}"/>
    <path d="M0 660H1200" stroke="#F8FAFC" stroke-width="8" stroke-dasharray="110 80" opacity="0.7"/>
    <g transform="translate(-150 -180) scale(1.25)">${BODIES[kind](paint)}</g>`);
}

export function drawView(light: Light, seed: number): Promise<Blob> {
  return toJpeg(`${scenery(light, seed)}
    <path d="M250 800Q380 640 640 570Q720 545 660 505H672Q790 550 720 600Q640 670 760 800Z" fill="${LIGHTS[light].road}"/>
    <path d="M505 800Q510 655 680 585Q755 548 666 505" fill="none" stroke="#F8FAFC" stroke-width="5" stroke-dasharray="30 26" opacity="0.8"/>`);
}
