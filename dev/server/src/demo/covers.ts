const CREAM = '#fff4e0';

interface Cover {
  sky: [top: string, bottom: string];
  /** Drawn around the origin, within about 130 units of it. */
  motif: string;
}

function repeated(offsets: number[], draw: (offset: number) => string): string {
  return offsets.map(draw).join('');
}

function line(path: string, color: string = CREAM): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="9" stroke-linecap="round"/>`;
}

const COVERS = {
  arch: {
    sky: ['#0f6b6b', '#07303a'],
    motif: `<path d="M-85 115V-25Q-85-85 0-125Q85-85 85-25V115Z"/>
      <path d="M-52 115V-10Q-52-52 0-80Q52-52 52-10V115Z" fill="#e59a2f"/>${line('M-125 118H125M0-75V115')}`,
  },
  tea: {
    sky: ['#c4561d', '#4d1509'],
    motif: `<path d="M-55-60H55Q25 10 48 60Q55 100 0 100Q-55 100-48 60Q-25 10-55-60Z"/>
      <path d="M-35-30H35Q18 15 38 62Q43 90 0 90Q-43 90-38 62Q-18 15-35-30Z" fill="#8c1f0b"/>
      <ellipse cy="110" rx="100" ry="12"/>${line('M-18-82q-16-16 0-30t0-28M18-82q-16-16 0-30t0-28')}`,
  },
  river: {
    sky: ['#ff9d5c', '#4b3a9b'],
    motif: `<path d="M-95 20A95 95 0 0 1 95 20Z"/>${line('M-160 45H160M-105 75H105M-50 105H50')}`,
  },
  bread: {
    sky: ['#d99a2b', '#6b3510'],
    motif: `<path d="M-140 0Q0-135 140 0Q0 135-140 0Z"/>
      ${repeated([-45, 0, 45], (left) => line(`M${left + 12}-28l-24 56`, '#c07a22'))}`,
  },
  dish: {
    sky: ['#b02a4a', '#33091f'],
    motif: `<path d="M-115 65A115 115 0 0 1 115 65Z"/><circle cy="-62" r="15"/>
      ${line('M-140 88H140')}${line('M-78 35Q-68-8-28-22', '#e7a9a0')}`,
  },
  car: {
    sky: ['#3a4a63', '#0d121c'],
    motif: `<path d="M-145 45V10Q-140-8-95-15L-55-60H45L90-15Q145-8 145 20V45Z" fill="#ff5d47"/>
      <path d="M-72-17L-47-47H38L66-17Z"/>
      ${repeated([-80, 82], (left) => `<circle cx="${left}" cy="48" r="23" stroke="#0d121c" stroke-width="14"/>`)}`,
  },
  tooth: {
    sky: ['#27b3c9', '#0b4a7a'],
    motif: `<path d="M0-80Q95-130 95-30Q90 20 68 50Q60 120 36 115Q22 40 0 40Q-22 40-36 115Q-60 120-68 50Q-90 20-95-30Q-95-130 0-80Z" fill="#fff"/>
      ${line('M118-122v40M98-102h40')}`,
  },
  speech: {
    sky: ['#7a5cf0', '#27176b'],
    motif: `<rect x="-120" y="-90" width="240" height="150" rx="40"/><path d="M-65 50V112L0 50Z"/>
      ${line('M-72-38H72M-72 6H25', '#7a5cf0')}`,
  },
  towers: {
    sky: ['#3f8fd9', '#f2b880'],
    motif: `<path d="M-130 120V-20H-62V120ZM62 120V-55H130V120Z" fill="#1d3557"/><path d="M-50 120V-125H50V120Z"/>
      ${repeated([-90, -50, -10, 30, 70], (top) => line(`M-24 ${top}H24`, '#1d3557'))}`,
  },
} satisfies Record<string, Cover>;

export type CoverName = keyof typeof COVERS;

function draw({ sky: [top, bottom], motif }: Cover): string {
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="480" height="854">
      <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
      <rect width="480" height="854" fill="url(#sky)"/>
      <g transform="translate(240 427)" fill="${CREAM}">
        ${repeated([185, 270], (radius) => `<circle r="${radius}" opacity="0.07"/>`)}${motif}
      </g>
    </svg>`;
}

/** An upright SVG picture. */
export function drawCover(name: CoverName): string {
  return draw(COVERS[name]);
}

export function drawEveryCover(): string[] {
  return Object.values(COVERS).map(draw);
}
